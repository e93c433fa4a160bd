import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Pauses other apps' audio while the caller is mounted, and lets an alarm or call interrupt ours. */
export function useExclusiveAudio() {
  const { audio } = useServices();
  useEffect(() => {
    audio.setExclusive(true);
    return () => audio.setExclusive(false);
  }, [audio]);
}
