import { useState } from 'react';

import { useSave } from '../../../hooks/useSave';
import { useSystemPrompt } from '../../../hooks/useSystemPrompt';
import { useServices } from '../../../services/ServicesContext';
import { ignoreStorageError } from '../../../store/runWrite';
import { useStoreRequest } from './useStoreRequest';

/** Buys and restores. `runningAction` is 'purchase', 'restore' or null. */
export function useCheckout() {
  const { billing } = useServices();
  const runSystemPrompt = useSystemPrompt();
  const save = useSave();
  const { response, sendRequest, clearResponse } = useStoreRequest();
  const [lastAction, setLastAction] = useState(null);

  function runAction(action) {
    sendRequest(async () => {
      setLastAction(action);
      try {
        return await runSystemPrompt(action.callBilling);
      } catch (error) {
        ignoreStorageError(error);
        // The store has the payment, so Retry reads it from there and opens no second sheet.
        await save(() => billing.getEntitlement());
        return { outcome: 'idle' };
      }
    });
  }

  return {
    outcome: response.outcome,
    runningAction: response.outcome === 'waiting' ? lastAction.name : null,
    purchaseProduct: (productId) =>
      runAction({ name: 'purchase', callBilling: () => billing.purchase(productId) }),
    restorePurchases: () => runAction({ name: 'restore', callBilling: billing.restore }),
    retryAction: () => runAction(lastAction),
    dismissOutcome: clearResponse,
  };
}
