import { useEffect, useState } from 'react';

/** Returns how many of `timesMs`, which are read once and measured from mount, have elapsed. */
export function useElapsedCount(timesMs) {
  const [initialTimesMs] = useState(timesMs);
  const [elapsedCount, setElapsedCount] = useState(0);
  useEffect(() => {
    const timeoutIds = initialTimesMs.map((timeMs, index) =>
      setTimeout(() => setElapsedCount(index + 1), timeMs),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [initialTimesMs]);
  return elapsedCount;
}

export function useHasElapsed(timeMs) {
  return useElapsedCount([timeMs]) === 1;
}
