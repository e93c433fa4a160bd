import { LIFETIME_PRODUCT_ID } from './products';

/**
 * @typedef {object} StorePurchase A purchase as the device's store reports it.
 * @property {string} id Apple's transaction id or Google's purchase token.
 * @property {string} productId
 * @property {string} token What the server verifies. Apple can sign one transaction many times.
 * @property {'purchased' | 'pending' | 'suspended' | 'revoked' | 'unverified'} state
 * @property {boolean} isFinished Whether it is finished (Apple) or acknowledged (Google).
 * @property {number} [expiresAt] Apple only.
 * @property {number} [graceExpiresAt] Apple only.
 *
 * @typedef {object} CachedPurchase
 * @property {string} id
 * @property {string} productId
 * @property {string} token
 * @property {'provisional' | 'active' | 'expired' | 'refused'} status
 * @property {number | null} expiresAt The end of access; null if lifetime or refused.
 * @property {number} storeExpiresAt The latest expiry that the store has reported, or 0.
 */

const PROVISIONAL_ACCESS_MS = 7 * 24 * 60 * 60 * 1000;

const STATUSES_BY_VERDICT = {
  active: 'active',
  expired: 'expired',
  revoked: 'refused',
  invalid: 'refused',
};

function getProvisionalExpiry({ productId, storeExpiresAt }, nowMs) {
  if (productId === LIFETIME_PRODUCT_ID) {
    return null;
  }
  return storeExpiresAt > 0 ? storeExpiresAt : nowMs + PROVISIONAL_ACCESS_MS;
}

function isVerdictCurrent(cachedPurchase, storeExpiresAt, nowMs) {
  const { status, expiresAt } = cachedPurchase;
  if (status === 'refused') {
    return true;
  }
  if (status === 'provisional' || storeExpiresAt > cachedPurchase.storeExpiresAt) {
    return false;
  }
  // Google reports a renewal only by listing the same token after its verified period has ended.
  const isRenewedWithoutExpiry =
    status === 'active' && storeExpiresAt === 0 && expiresAt !== null && expiresAt <= nowMs;
  return !isRenewedWithoutExpiry;
}

/** Returns the CachedPurchase for a paid or revoked `storePurchase`. `cachedPurchase` is optional. */
export function mergeStorePurchase(cachedPurchase, storePurchase, nowMs) {
  const { id, productId, token, state, expiresAt = 0, graceExpiresAt = 0 } = storePurchase;
  // Offline, StoreKit can omit a grace period that it reported before.
  const storeExpiresAt = Math.max(expiresAt, graceExpiresAt, cachedPurchase?.storeExpiresAt ?? 0);
  const purchase = { id, productId, token, storeExpiresAt };
  if (state === 'revoked') {
    return { ...purchase, status: 'refused', expiresAt: null };
  }
  if (cachedPurchase && isVerdictCurrent(cachedPurchase, storeExpiresAt, nowMs)) {
    return { ...cachedPurchase, token };
  }
  return { ...purchase, status: 'provisional', expiresAt: getProvisionalExpiry(purchase, nowMs) };
}

export function isDefiniteVerdict(verdict) {
  return verdict !== null && verdict.status in STATUSES_BY_VERDICT;
}

export function mergeVerdict(cachedPurchase, { status, expiresAt }) {
  // The server learns of Apple's grace period only from a notification, which it can miss.
  const accessExpiresAt =
    status === 'expired' ? Math.max(expiresAt, cachedPurchase.storeExpiresAt) : expiresAt;
  return { ...cachedPurchase, status: STATUSES_BY_VERDICT[status], expiresAt: accessExpiresAt };
}
