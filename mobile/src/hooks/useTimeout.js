import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`; null disables it. A new `resetKey` restarts the delay. */
export function useTimeout(onTimeout, delayMs, resetKey) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, resetKey]);
}
