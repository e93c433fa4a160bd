import { createContext, useContext } from 'react';

export const SystemPromptContext = createContext(null);

/**
 * Returns `runSystemPrompt(showPrompt)` for the parent area. Android reports a permission prompt or
 * purchase sheet as time in the background, which inside this call does not lock the gate.
 */
export function useSystemPrompt() {
  return useContext(SystemPromptContext);
}
