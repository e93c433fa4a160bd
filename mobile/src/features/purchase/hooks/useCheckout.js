import { useRef } from 'react';

import { useSave } from '../../../hooks/useSave';
import { useSystemPrompt } from '../../../hooks/useSystemPrompt';
import { useServices } from '../../../services/ServicesContext';
import { ignoreStorageError } from '../../../store/runWrite';
import { useStoreRequest } from './useStoreRequest';

/** Buys and restores. `outcome` is that of the latest action; see useStoreRequest. */
export function useCheckout() {
  const { billing } = useServices();
  const runSystemPrompt = useSystemPrompt();
  const save = useSave();
  const { response, sendRequest, clearResponse } = useStoreRequest();
  const lastActionRef = useRef(null);

  function runAction(action) {
    sendRequest(async () => {
      lastActionRef.current = action;
      try {
        return await runSystemPrompt(action);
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
    purchaseProduct: (productId) => runAction(() => billing.purchase(productId)),
    restorePurchases: () => runAction(billing.restore),
    retryAction: () => runAction(lastActionRef.current),
    dismissOutcome: clearResponse,
  };
}
