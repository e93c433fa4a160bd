import { useEffect, useState } from 'react';

import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { TICK_INTERVAL_MS } from '../../../hooks/useTimerValue';
import { useServices } from '../../../services/ServicesContext';
import { createSessionAudio } from '../createSessionAudio';
import { createTimerStore } from '../createTimerStore';

/** Starts the session's timer and audio on mount, and returns the timer store. */
export function useSessionTimer(session, plan) {
  const { audio, clock } = useServices();
  const [timerStore] = useState(() => createTimerStore(session.plannedSec * 1000, clock));

  useEffect(() => {
    const { syncAudio, stopAudio, readTrackState } = createSessionAudio(audio, plan);
    const unsubscribe = timerStore.subscribe(syncAudio);
    const intervalId = setInterval(
      () => timerStore.sendEvent('tick', { audio: readTrackState() }),
      TICK_INTERVAL_MS,
    );
    timerStore.sendEvent('play');
    return () => {
      clearInterval(intervalId);
      unsubscribe();
      stopAudio();
    };
  }, [audio, plan, timerStore]);

  // 'inactive' also covers system prompts and Control Center, during which the child keeps brushing.
  useAppStateChange((appState) => {
    if (appState === 'background') {
      timerStore.sendEvent('pause');
    }
  });
  return timerStore;
}
