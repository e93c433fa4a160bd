import { useCallback, useState } from 'react';

import { RetryPromptContext } from '../../hooks/useSave';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the failed-save dialog for useSave. One answer applies to every save that is waiting. */
export function RetryPromptProvider({ children }) {
  const [resolvers, setResolvers] = useState([]);
  const promptForRetry = useCallback(
    () => new Promise((resolve) => setResolvers((current) => [...current, resolve])),
    [],
  );

  function answerPrompt(shouldRetry) {
    setResolvers([]);
    resolvers.forEach((resolve) => resolve(shouldRetry));
  }

  return (
    <RetryPromptContext value={promptForRetry}>
      {children}
      <Dialog
        isVisible={resolvers.length > 0}
        imageKey="spots/save-failed"
        title="That didn’t save"
        message="Everything from before is safe. If this device is nearly full, free up some space, then retry."
      >
        <Button label="Retry" icon="refresh" onPress={() => answerPrompt(true)} />
        <Button label="Don’t save" variant="text" onPress={() => answerPrompt(false)} />
      </Dialog>
    </RetryPromptContext>
  );
}
