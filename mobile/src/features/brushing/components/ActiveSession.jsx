import { StyleSheet, View } from 'react-native';

import { KeepAwake } from '../../../components/shared/KeepAwake';
import { NightScreen } from '../../../components/shared/NightScreen';
import { TimerStoreContext } from '../../../hooks/useTimerValue';
import { colors, radii } from '../../../theme';
import { useSessionTimer } from '../hooks/useSessionTimer';
import { BrushingGuide } from './BrushingGuide';
import { AvatarMirror, CameraMirror } from './Mirror';
import { SessionControls } from './SessionControls';

export function ActiveSession({ child, session, plan, Panel, isCameraShown, isMirrorHintShown }) {
  const timerStore = useSessionTimer(session, plan);
  return (
    <TimerStoreContext value={timerStore}>
      <NightScreen>
        <KeepAwake />
        <SessionControls timerStore={timerStore} session={session} plan={plan} />
        <View style={[styles.panel, styles.contentPanel]}>
          <Panel child={child} session={session} plan={plan} />
        </View>
        <View style={[styles.panel, styles.mirrorPanel]}>
          {isCameraShown ? (
            <CameraMirror child={child} />
          ) : (
            <AvatarMirror child={child} isHintShown={isMirrorHintShown} />
          )}
          <BrushingGuide />
        </View>
      </NightScreen>
    </TimerStoreContext>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, backgroundColor: colors.night, overflow: 'hidden' },
  contentPanel: { flex: 54 },
  mirrorPanel: { flex: 46 },
});
