import { LIFETIME_PRODUCT_ID, PRODUCT_IDS } from './products';
import { isDefiniteVerdict, mergeStorePurchase, mergeVerdict } from './purchases';

function resolveAccess(purchases) {
  const paidPurchases = purchases.filter(({ status }) => status !== 'refused');
  if (paidPurchases.length === 0) {
    return { kind: 'none', expiresAt: null };
  }
  if (paidPurchases.some(({ productId }) => productId === LIFETIME_PRODUCT_ID)) {
    return { kind: 'lifetime', expiresAt: null };
  }
  return {
    kind: 'yearly',
    expiresAt: Math.max(...paidPurchases.map(({ expiresAt }) => expiresAt)),
  };
}

function isSettled({ productId, state }) {
  return PRODUCT_IDS.includes(productId) && (state === 'purchased' || state === 'revoked');
}

/**
 * Returns the entitlement with `storePurchases` merged in, or the same object if nothing changed. A
 * cached purchase that is not listed stays, because a store's offline cache can be empty.
 */
export function applyStorePurchases(entitlement, storePurchases, nowMs) {
  const purchasesById = new Map(entitlement.purchases.map((purchase) => [purchase.id, purchase]));
  for (const storePurchase of storePurchases.filter(isSettled)) {
    const { id } = storePurchase;
    purchasesById.set(id, mergeStorePurchase(purchasesById.get(id), storePurchase, nowMs));
  }
  const purchases = [...purchasesById.values()];
  if (JSON.stringify(purchases) === JSON.stringify(entitlement.purchases)) {
    return entitlement;
  }
  const hasNewPurchase = purchases.length > entitlement.purchases.length;
  const lastVerifiedAt = hasNewPurchase ? nowMs : entitlement.lastVerifiedAt;
  return { ...entitlement, ...resolveAccess(purchases), purchases, lastVerifiedAt };
}

/** Applies the server's `verdict` to purchase `purchaseId` only. A null `verdict` is no answer. */
export function applyVerdict(entitlement, { purchaseId, verdict }, nowMs) {
  const purchaseIndex = entitlement.purchases.findIndex(({ id }) => id === purchaseId);
  if (purchaseIndex === -1 || !isDefiniteVerdict(verdict)) {
    return entitlement;
  }
  const purchases = entitlement.purchases.map((purchase, index) =>
    index === purchaseIndex ? mergeVerdict(purchase, verdict) : purchase,
  );
  return { ...entitlement, ...resolveAccess(purchases), purchases, lastVerifiedAt: nowMs };
}

/**
 * A store stops listing a refunded purchase, so every purchase that grants access is verified. An
 * expired or refused one is verified only while the store lists it.
 */
export function listPurchasesToVerify(entitlement, storePurchases) {
  const listedIds = new Set(storePurchases.map(({ id }) => id));
  return entitlement.purchases.filter(
    ({ id, status }) => status === 'provisional' || status === 'active' || listedIds.has(id),
  );
}

export function listPurchasesToFinish(storePurchases) {
  return storePurchases.filter((purchase) => isSettled(purchase) && !purchase.isFinished);
}

/** Returns whether `expiresAt` is the app's own 7-day limit, which is not the plan's renewal date. */
export function isExpiryProvisional(entitlement) {
  return entitlement.purchases.some(
    ({ status, expiresAt, storeExpiresAt }) =>
      status === 'provisional' && storeExpiresAt === 0 && expiresAt === entitlement.expiresAt,
  );
}
