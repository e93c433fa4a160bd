import { useSelector } from 'react-redux';

import { IllustratedText } from '../../../components/shared/IllustratedText';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { PermissionBanner } from '../../../components/shared/PermissionBanner';
import { Toggle } from '../../../components/shared/Toggle';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useSave } from '../../../hooks/useSave';
import { useSystemPrompt } from '../../../hooks/useSystemPrompt';
import { selectSettings, updateSettings } from '../../../store/slices/settingsSlice';

function describeMirror(isMirrorEnabled, isBlocked) {
  if (!isMirrorEnabled) {
    return 'Off: shows the buddy';
  }
  return isBlocked ? 'Needs camera permission' : 'On while brushing';
}

export function MirrorSettings() {
  const save = useSave();
  const runSystemPrompt = useSystemPrompt();
  const { isMirrorEnabled } = useSelector(selectSettings);
  const [permission, requestPermission] = useCameraPermission();
  const isBlocked = permission?.granted === false;

  async function saveMirrorSetting(isEnabled) {
    const { isSaved } = await save(
      updateSettings({ isMirrorEnabled: isEnabled, hasSeenMirrorOffer: true }),
    );
    if (isSaved && isEnabled) {
      await runSystemPrompt(requestPermission);
    }
  }

  return (
    <>
      <MenuGroup title="Mirror">
        <MenuRow
          icon="mirror"
          tone="pink"
          title="Live mirror"
          detail={describeMirror(isMirrorEnabled, isBlocked)}
          trailing={
            <Toggle label="Live mirror" value={isMirrorEnabled} onChange={saveMirrorSetting} />
          }
        />
        <IllustratedText
          imageKey="spots/mirror"
          title="Only a mirror"
          text="Nothing from the camera is recorded, saved or sent."
        />
      </MenuGroup>
      {isMirrorEnabled && isBlocked && (
        <PermissionBanner
          icon="camera-off"
          title="The camera isn’t allowed yet"
          message="Until it is, your child sees their buddy instead."
          canAskAgain={permission.canAskAgain}
          requestLabel="Allow the camera"
          onRequest={() => saveMirrorSetting(true)}
        />
      )}
    </>
  );
}
