import Constants from 'expo-constants';

import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { DocumentScreen } from '../components/DocumentScreen';
import { CONTACT_SECTION } from '../contactSection';

const SECTIONS = [
  {
    icon: 'forest',
    tone: 'mint',
    title: 'A village that loves to brush',
    paragraphs: [
      'The stories, songs and pictures were made for Brushwood. Its voices are computer-generated, and all of it plays offline.',
    ],
  },
  CONTACT_SECTION,
];

export function AboutScreen({ navigation }) {
  const summary = {
    imageKey: 'spots/unlocked',
    title: 'Brushwood',
    message: `Version ${Constants.expoConfig.version}`,
  };
  return (
    <DocumentScreen title="About" summary={summary} sections={SECTIONS}>
      <MenuGroup>
        <MenuRow
          icon="license"
          tone="gold"
          title="Licenses"
          detail="Fonts, sounds and software"
          onPress={() => navigation.navigate('Licenses')}
        />
      </MenuGroup>
    </DocumentScreen>
  );
}
