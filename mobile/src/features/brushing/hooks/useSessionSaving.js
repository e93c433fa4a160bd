import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { getQuadrantIndex } from '../../../domain/quadrants';
import { updateSessionProgress } from '../../../domain/session';
import { useSave } from '../../../hooks/useSave';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { finishSession, saveCheckpoint } from '../../../store/thunks/sessions';

/** Saves a checkpoint at the start, at each quadrant and on pause, and the session when it ends. */
export function useSessionSaving(timerStore, session, playlistIds) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const save = useSave();
  const status = useTimerValue((timer) => timer.status);
  const quadrantIndex = useTimerValue(getQuadrantIndex);

  const saveProgress = useEffectEvent(async () => {
    const snapshot = {
      session: updateSessionProgress(session, timerStore.getTimer().elapsedMs),
      playlistIds,
    };
    if (status !== 'ended') {
      dispatch(saveCheckpoint(snapshot));
      return;
    }
    const { result: outcome } = await save(finishSession(snapshot));
    if (!navigation.isFocused()) {
      return;
    }
    if (outcome) {
      navigation.replace('SessionComplete', { outcome });
    } else {
      navigation.popTo('ChildTabs');
    }
  });

  useEffect(() => {
    if (status !== 'ready') {
      saveProgress();
    }
  }, [status, quadrantIndex]);
}
