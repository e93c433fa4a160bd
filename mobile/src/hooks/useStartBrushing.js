import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { readClock } from '../store/slices/clockSlice';
import { selectCanStartSession } from '../store/slices/entitlementSlice';

/** Returns `startBrushing(mode, contentId)`, which opens Brushing, or the paywall after the trial. */
export function useStartBrushing() {
  const navigation = useNavigation();
  const store = useStore();
  return function startBrushing(mode, contentId = null) {
    store.dispatch(readClock());
    const routeName = selectCanStartSession(store.getState()) ? 'Brushing' : 'Paywall';
    navigation.navigate(routeName, { mode, contentId });
  };
}
