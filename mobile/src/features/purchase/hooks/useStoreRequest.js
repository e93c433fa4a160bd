import { useCallback, useRef, useState } from 'react';

import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useTimeout } from '../../../hooks/useTimeout';

const STORE_TIMEOUT_MS = 10_000;
const IDLE = { outcome: 'idle' };

/**
 * Runs one Billing request at a time. `response` is the request's own, or has the outcome 'idle',
 * 'waiting' or 'timeout'. A late response replaces 'timeout', unless a newer request was sent.
 */
export function useStoreRequest() {
  const [response, setResponse] = useState(IDLE);
  const [isAppActive, setIsAppActive] = useState(true);
  const latestRequestRef = useRef({ isWaiting: false });

  // A payment or sign-in sheet makes the app inactive, so the time spent in it does not count.
  useAppStateChange((appState) => setIsAppActive(appState === 'active'));
  useTimeout(
    () => {
      latestRequestRef.current.isWaiting = false;
      setResponse({ outcome: 'timeout' });
    },
    response.outcome === 'waiting' && isAppActive ? STORE_TIMEOUT_MS : null,
  );

  const sendRequest = useCallback(async (getResponse) => {
    if (latestRequestRef.current.isWaiting) {
      return;
    }
    const request = { isWaiting: true };
    latestRequestRef.current = request;
    setResponse({ outcome: 'waiting' });
    const nextResponse = await getResponse();
    request.isWaiting = false;
    if (latestRequestRef.current === request) {
      setResponse(nextResponse);
    }
  }, []);

  return { response, sendRequest, clearResponse: () => setResponse(IDLE) };
}
