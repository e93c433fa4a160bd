import { createTimer, reduceTimer } from '../../domain/sessionTimer';

/** Holds one session's timer outside React, so that a tick re-renders only what it changes. */
export function createTimerStore(plannedMs, clock) {
  const listeners = new Set();
  let timer = createTimer(plannedMs);
  return {
    getTimer: () => timer,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sendEvent(type, details) {
      const time = { monotonicMs: clock.getMonotonicMs(), wallMs: clock.getNowMs() };
      timer = reduceTimer(timer, { type, time, ...details });
      listeners.forEach((listener) => listener(timer));
    },
  };
}
