import { useNavigation } from '@react-navigation/native';

import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';

const ROWS_BY_ROUTE = {
  Guide: { icon: 'toothbrush-paste', title: 'Brushing guide', detail: 'What to do at each age' },
  PrivacyPolicy: {
    icon: 'shield-check',
    title: 'Privacy policy',
    detail: 'No ads, tracking or account',
  },
  Terms: { icon: 'text-box', title: 'Terms', detail: 'Use and purchases' },
  About: { icon: 'information', title: 'About', detail: 'Version and licenses' },
};

export function HelpMenu() {
  const { navigate } = useNavigation();
  return (
    <MenuGroup title="Good to know">
      {Object.entries(ROWS_BY_ROUTE).map(([routeName, rowProps]) => (
        <MenuRow key={routeName} {...rowProps} onPress={() => navigate(routeName)} />
      ))}
    </MenuGroup>
  );
}
