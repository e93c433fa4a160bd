import { createContext, useContext, useSyncExternalStore } from 'react';

/** Slow enough for at most 6 React commits a second. */
export const TICK_INTERVAL_MS = 170;

export const TimerStoreContext = createContext(null);

/** Returns `selectValue(timer)` for the running session, and re-renders only when that changes. */
export function useTimerValue(selectValue) {
  const timerStore = useContext(TimerStoreContext);
  return useSyncExternalStore(timerStore.subscribe, () => selectValue(timerStore.getTimer()));
}
