import { findRegularOffer, PRODUCT_IDS, YEARLY_PRODUCT_ID } from '../../domain/products';
import { getPurchaseOutcome, getRestoreOutcome } from '../../domain/purchaseOutcome';
import { hasUnlimitedAccess } from '../../domain/trial';
import { createApiClient } from '../api/createApiClient';
import { systemClock } from '../clock';
import { createConnectivity } from './createConnectivity';
import { createEntitlementSync } from './createEntitlementSync';

const UNAVAILABLE_RESULT = { code: 'unavailable', purchases: [] };

/**
 * Returns the Billing service that docs/purchases.md describes. Its methods report a store or network
 * failure as an `outcome`, and reject only with a StorageWriteError.
 */
export function createBilling(storeAdapter, apiUrl) {
  const api = createApiClient(apiUrl);
  const connectivity = createConnectivity();
  let cache;
  let entitlementSync;

  const isUnlocked = () => hasUnlimitedAccess(cache.read(), systemClock.getNowMs());

  function requireConnection(sendRequest) {
    return async (...args) =>
      (await connectivity.isOffline()) ? { outcome: 'offline' } : sendRequest(...args);
  }

  async function loadOffer(productId) {
    const isSubscription = productId === YEARLY_PRODUCT_ID;
    return findRegularOffer(
      await storeAdapter.getOffers(productId, isSubscription).catch(() => []),
    );
  }

  function listPurchases(code) {
    return storeAdapter.getPurchases(PRODUCT_IDS).then(
      (purchases) => ({ code, purchases }),
      () => UNAVAILABLE_RESULT,
    );
  }

  async function processPurchases({ purchases }) {
    await entitlementSync.savePurchases(purchases);
    await entitlementSync.verifyPurchases(purchases);
  }

  async function getProducts() {
    const products = await Promise.all(PRODUCT_IDS.map(loadOffer));
    return products.some(Boolean)
      ? { outcome: 'success', products: products.filter(Boolean) }
      : { outcome: 'unavailable' };
  }

  async function purchase(productId) {
    const offer = await loadOffer(productId);
    if (!offer) {
      return { outcome: 'unavailable' };
    }
    const result = await storeAdapter
      .purchase(productId, offer.offerToken ?? null)
      .catch(() => UNAVAILABLE_RESULT);
    if (result.code === 'alreadyOwned') {
      // The cached verdict can be outdated, so this outcome waits for the server.
      const ownedResult = await listPurchases(result.code);
      await processPurchases(ownedResult);
      return { outcome: getPurchaseOutcome(ownedResult, isUnlocked()) };
    }
    await entitlementSync.savePurchases(result.purchases);
    // Not awaited: the store's confirmation unlocks, however long the server takes.
    entitlementSync.verifyPurchases(result.purchases);
    return { outcome: getPurchaseOutcome(result, isUnlocked()) };
  }

  async function restore() {
    const result = await listPurchases(await storeAdapter.syncPurchases());
    await processPurchases(result);
    return { outcome: getRestoreOutcome(result, isUnlocked()) };
  }

  async function getEntitlement() {
    await processPurchases(await listPurchases('success'));
    return cache.read();
  }

  function connect(entitlementCache, onError) {
    cache = entitlementCache;
    entitlementSync = createEntitlementSync({ storeAdapter, api, connectivity, cache });
    const unsubscribeFunctions = [
      storeAdapter.addPurchasesListener((event) => processPurchases(event).catch(onError)),
      connectivity.addReconnectListener(() => getEntitlement().catch(onError)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    connect,
    getEntitlement,
    getProducts: requireConnection(getProducts),
    purchase: requireConnection(purchase),
    restore: requireConnection(restore),
  };
}
