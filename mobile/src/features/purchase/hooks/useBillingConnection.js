import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useForeground } from '../../../hooks/useAppStateChange';
import { useServices } from '../../../services/ServicesContext';
import { ignoreStorageError } from '../../../store/runWrite';
import { createEntitlementCache, selectLapseReason } from '../../../store/slices/entitlementSlice';

function refreshEntitlement(billing) {
  billing.getEntitlement().catch(ignoreStorageError);
}

/** Connects Billing to the store, and refreshes at launch, on foreground and when a plan expires. */
export function useBillingConnection() {
  const { billing } = useServices();
  const store = useStore();
  const isExpired = useSelector(selectLapseReason) === 'expired';

  useEffect(
    () => billing.connect(createEntitlementCache(store), ignoreStorageError),
    [billing, store],
  );
  useEffect(() => refreshEntitlement(billing), [billing, isExpired]);
  useForeground(() => refreshEntitlement(billing));
}
