import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useForeground } from '../../../hooks/useAppStateChange';
import { useServices } from '../../../services/ServicesContext';
import { ignoreStorageError } from '../../../store/runWrite';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { createEntitlementCache, selectLapseReason } from '../../../store/slices/entitlementSlice';

function refreshEntitlement(billing) {
  billing.getEntitlement().catch(ignoreStorageError);
}

/** Connects Billing to the Redux store, and refreshes the entitlement at launch and on foreground. */
export function useBillingConnection() {
  const { billing } = useServices();
  const store = useStore();
  const nowMs = useSelector(selectNowMs);

  useEffect(() => {
    const disconnectBilling = billing.connect(createEntitlementCache(store), ignoreStorageError);
    refreshEntitlement(billing);
    return disconnectBilling;
  }, [billing, store]);

  useForeground(() => refreshEntitlement(billing));

  // A plan can renew while the app is open. Depending on the entitlement here would loop when the
  // device's clock is ahead of the server's.
  useEffect(() => {
    if (selectLapseReason(store.getState()) === 'expired') {
      refreshEntitlement(billing);
    }
  }, [billing, store, nowMs]);
}
