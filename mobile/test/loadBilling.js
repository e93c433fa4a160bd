import { createBilling } from '../src/services/billing/createBilling';
import { ENTITLEMENT_KEY } from '../src/services/storage/keys';
import { ignoreStorageError } from '../src/store/runWrite';
import { createEntitlementCache } from '../src/store/slices/entitlementSlice';
import { createTestServices } from './createTestServices';
import { API_URL, installFakeServer, setConnected } from './fakeNetwork';
import { createFakeStoreAdapter } from './fakeStoreAdapter';
import { loadStore } from './loadStore';

let disconnectBilling;

/** Connects the real Billing to a real Redux store, over a fake store adapter and server. */
export async function loadBilling({ purchases, apiUrl = API_URL } = {}) {
  // netinfo keeps the previous test's listener otherwise.
  disconnectBilling?.();
  setConnected(true);
  const services = createTestServices();
  const store = await loadStore(services);
  const storeAdapter = createFakeStoreAdapter(purchases);
  const billing = createBilling(storeAdapter, apiUrl);
  disconnectBilling = billing.connect(createEntitlementCache(store), ignoreStorageError);
  return {
    billing,
    store,
    storeAdapter,
    storage: services.storage,
    server: installFakeServer(),
    readEntitlement: () => services.storage.readJson(ENTITLEMENT_KEY),
  };
}
