import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { useOpenHome } from '../../../hooks/useOpenHome';
import { useServices } from '../../../services/ServicesContext';
import { selectChildRecord } from '../../../store/slices/familySlice';

/** Opens the Home of a tapped reminder's child. The caller mounts after the root navigator. */
export function useNotificationTaps() {
  const { notifier } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const openHome = useOpenHome();

  const handleTap = useEffectEvent((childId) => {
    const isBrushing = navigation.getRootState().routes.some(({ name }) => name === 'Brushing');
    if (!isBrushing && selectChildRecord(store.getState(), childId)) {
      openHome(childId);
    }
  });
  useEffect(() => notifier.subscribeToTaps((childId) => handleTap(childId)), [notifier]);
}
