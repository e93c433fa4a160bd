import { useCallback, useRef, useState } from 'react';

import { GATE_BACKGROUND_TIMEOUT_MS, GATE_PROMPT_TIMEOUT_MS } from '../../../domain/parentGate';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { SystemPromptContext } from '../../../hooks/useSystemPrompt';
import { useServices } from '../../../services/ServicesContext';
import { GateScreen } from '../screens/GateScreen';

/** Renders `children` only after a correct answer. Unmounting it locks it again. */
export function ParentGate({ children }) {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const lockDeadlineMsRef = useRef(Infinity);
  const isPromptOpenRef = useRef(false);

  useAppStateChange((appState) => {
    if (appState === 'background') {
      const timeoutMs = isPromptOpenRef.current
        ? GATE_PROMPT_TIMEOUT_MS
        : GATE_BACKGROUND_TIMEOUT_MS;
      lockDeadlineMsRef.current = clock.getNowMs() + timeoutMs;
    } else if (appState === 'active') {
      if (clock.getNowMs() >= lockDeadlineMsRef.current) {
        setIsUnlocked(false);
      }
      lockDeadlineMsRef.current = Infinity;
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
