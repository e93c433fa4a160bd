import { useCallback, useRef, useState } from 'react';

import { GATE_BACKGROUND_TIMEOUT_MS } from '../../../domain/parentGate';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { SystemPromptContext } from '../../../hooks/useSystemPrompt';
import { useServices } from '../../../services/ServicesContext';
import { GateScreen } from '../screens/GateScreen';

/** Renders `children` only after a correct answer. Unmounting it locks it again. */
export function ParentGate({ children }) {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const backgroundStartMsRef = useRef(null);
  const isPromptOpenRef = useRef(false);

  useAppStateChange((appState) => {
    if (appState === 'background' && !isPromptOpenRef.current) {
      backgroundStartMsRef.current = clock.getNowMs();
    } else if (appState === 'active' && backgroundStartMsRef.current !== null) {
      if (clock.getNowMs() - backgroundStartMsRef.current >= GATE_BACKGROUND_TIMEOUT_MS) {
        setIsUnlocked(false);
      }
      backgroundStartMsRef.current = null;
    }
  });

  const runSystemPrompt = useCallback((showPrompt) => {
    isPromptOpenRef.current = true;
    return showPrompt().finally(() => {
      isPromptOpenRef.current = false;
    });
  }, []);

  if (!isUnlocked) {
    return <GateScreen onPass={() => setIsUnlocked(true)} />;
  }
  return <SystemPromptContext value={runSystemPrompt}>{children}</SystemPromptContext>;
}
