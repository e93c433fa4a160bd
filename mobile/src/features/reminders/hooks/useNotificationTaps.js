import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { useOpenHome } from '../../../hooks/useOpenHome';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveRecord, selectChildRecord } from '../../../store/slices/familySlice';

// A tap can wake the app before the timer notices that a pause expired hours ago.
const ABANDONED_SESSION_AGE_MS = 30 * 60 * 1000;

function isSessionRunning(state, nowMs) {
  const session = selectActiveRecord(state)?.checkpoint?.session;
  return session !== undefined && nowMs - session.startedAt < ABANDONED_SESSION_AGE_MS;
}

/** Opens the Home of a tapped reminder's child. The caller mounts after the root navigator. */
export function useNotificationTaps() {
  const { clock, notifier } = useServices();
  const store = useStore();
  const openHome = useOpenHome();

  const handleTap = useEffectEvent((childId) => {
    const state = store.getState();
    if (!isSessionRunning(state, clock.getNowMs()) && selectChildRecord(state, childId)) {
      openHome(childId);
    }
  });
  useEffect(() => notifier.subscribeToTaps((childId) => handleTap(childId)), [notifier]);
}
