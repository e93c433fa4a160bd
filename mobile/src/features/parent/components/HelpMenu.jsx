import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { getAge } from '../../../domain/age';
import { selectNowMs } from '../../../store/slices/clockSlice';

const ROWS_BY_ROUTE = {
  PrivacyPolicy: {
    icon: 'shield-check',
    title: 'Privacy policy',
    detail: 'No ads, tracking or account',
  },
  Terms: { icon: 'text-box', title: 'Terms', detail: 'Use and purchases' },
  About: { icon: 'information', title: 'About', detail: 'Version and licenses' },
};

/** The guide opens at the age of `child`, which is optional. */
export function HelpMenu({ child }) {
  const nowMs = useSelector(selectNowMs);
  const { navigate } = useNavigation();
  return (
    <MenuGroup title="Good to know">
      <MenuRow
        icon="toothbrush-paste"
        title="Brushing guide"
        detail="What to do at each age"
        onPress={() => navigate('Guide', child && { age: getAge(child.birthYear, nowMs) })}
      />
      {Object.entries(ROWS_BY_ROUTE).map(([routeName, rowProps]) => (
        <MenuRow key={routeName} {...rowProps} onPress={() => navigate(routeName)} />
      ))}
    </MenuGroup>
  );
}
