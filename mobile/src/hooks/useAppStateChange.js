import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` with 'active', 'inactive' (iOS only) or 'background'. */
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}

export function useForeground(onForeground) {
  useAppStateChange((appState) => {
    if (appState === 'active') {
      onForeground();
    }
  });
}
