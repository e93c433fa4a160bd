import { GradientHeader } from '../../../components/shared/GradientHeader';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { Screen } from '../../../components/shared/Screen';
import { MirrorSettings } from '../components/MirrorSettings';
import { SoundSettings } from '../components/SoundSettings';

export function SettingsScreen({ navigation }) {
  return (
    <Screen
      header={
        <GradientHeader
          title="Settings"
          subtitle="For the whole family"
          onBack={navigation.goBack}
        />
      }
    >
      <SoundSettings />
      <MirrorSettings />
      <MenuGroup title="Data">
        <MenuRow
          icon="trash-can"
          tone="danger"
          title="Erase all data"
          detail="Remove every profile"
          onPress={() => navigation.navigate('EraseData')}
        />
      </MenuGroup>
    </Screen>
  );
}
