import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { NightScreen } from '../../../components/shared/NightScreen';
import { createSession } from '../../../domain/session';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useExclusiveAudio } from '../../../hooks/useExclusiveAudio';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { ActiveSession } from '../components/ActiveSession';
import { GetReady } from '../components/GetReady';
import { MirrorOffer } from '../components/MirrorOffer';

/**
 * `modeDefinition` is `{ createPlan, Panel }`. `createPlan({ session, record, getFraction })` returns
 * a SessionPlan, and `<Panel session plan child />` shows the mode's content above the mirror.
 */
export function BrushingScreen({ mode, contentId, modeDefinition }) {
  const navigation = useNavigation();
  const { clock, random } = useServices();
  const record = useSelector(selectActiveRecord);
  const { isMirrorEnabled, hasSeenMirrorOffer } = useSelector(selectSettings);
  const [permission] = useCameraPermission();
  const isFocused = useIsFocused();
  const [isOfferAnswered, setIsOfferAnswered] = useState(hasSeenMirrorOffer);
  const [sessionProps, setSessionProps] = useState(null);
  useExclusiveAudio();

  function startSession() {
    const { child } = record;
    const session = createSession({
      id: random.createId(),
      child,
      mode,
      contentId,
      nowMs: clock.getNowMs(),
    });
    const plan = modeDefinition.createPlan({ session, record, getFraction: random.getFraction });
    setSessionProps({ child, session, plan });
    // A tapped reminder reads this param, so that it does not close a running session.
    navigation.setParams({ startedAt: session.startedAt });
  }

  if (permission === null) {
    return <NightScreen />;
  }
  if (isMirrorEnabled && permission.status === 'undetermined' && !isOfferAnswered) {
    return <MirrorOffer onAnswer={() => setIsOfferAnswered(true)} />;
  }
  if (sessionProps === null) {
    return <GetReady child={record.child} onReady={startSession} />;
  }
  return (
    <ActiveSession
      {...sessionProps}
      Panel={modeDefinition.Panel}
      isCameraShown={isMirrorEnabled && permission.granted && isFocused}
      isMirrorHintShown={isMirrorEnabled && !permission.granted}
    />
  );
}
