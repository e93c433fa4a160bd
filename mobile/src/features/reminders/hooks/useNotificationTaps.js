import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { useOpenHome } from '../../../hooks/useOpenHome';
import { useServices } from '../../../services/ServicesContext';
import { selectChildRecord } from '../../../store/slices/familySlice';

// A tap can wake the app before the timer notices that a pause expired hours ago.
const ABANDONED_SESSION_AGE_MS = 30 * 60 * 1000;

function isSessionRunning(navigationState, nowMs) {
  const startedAt = navigationState.routes.find(({ name }) => name === 'Brushing')?.params
    .startedAt;
  return startedAt !== undefined && nowMs - startedAt < ABANDONED_SESSION_AGE_MS;
}

/** Opens the Home of a tapped reminder's child. The caller mounts after the root navigator. */
export function useNotificationTaps() {
  const { clock, notifier } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const openHome = useOpenHome();

  const handleTap = useEffectEvent((childId) => {
    const isBrushing = isSessionRunning(navigation.getRootState(), clock.getNowMs());
    if (!isBrushing && selectChildRecord(store.getState(), childId)) {
      openHome(childId);
    }
  });
  useEffect(() => notifier.subscribeToTaps((childId) => handleTap(childId)), [notifier]);
}
