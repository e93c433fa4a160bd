import { YEARLY_PRODUCT_ID } from '../src/domain/products';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const PRODUCTS = [
  { productId: 'brushwood.lifetime', displayPrice: '£34.99', price: 34.99, currencyCode: 'GBP' },
  { productId: 'brushwood.yearly', displayPrice: '£17.99', price: 17.99, currencyCode: 'GBP' },
];

/**
 * An in-memory Billing. `entitlement` is what the store account owns, or null. `purchaseOutcome`
 * makes `purchase` succeed ('success'), cancel ('cancelled'), fail ('refused') or await approval
 * ('pending'). Each request takes `delayMs`, and `isOnline: false` is airplane mode.
 */
export function createFakeBilling(overrides) {
  let cache;

  async function answerRequest(createResponse) {
    if (!billing.isOnline) {
      return { outcome: 'offline' };
    }
    await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    return createResponse();
  }

  const billing = {
    entitlement: null,
    purchaseOutcome: 'success',
    delayMs: 0,
    isOnline: true,
    requestedProductIds: [],
    ...overrides,

    connect(entitlementCache) {
      cache = entitlementCache;
      return () => {};
    },
    getProducts: () => answerRequest(() => ({ outcome: 'success', products: PRODUCTS })),
    purchase: (productId) =>
      answerRequest(async () => {
        billing.requestedProductIds.push(productId);
        if (billing.purchaseOutcome === 'success') {
          await billing.grantProduct(productId);
        }
        return { outcome: billing.purchaseOutcome };
      }),
    restore: () =>
      answerRequest(async () => {
        await billing.getEntitlement();
        return { outcome: billing.entitlement ? 'success' : 'nothingToRestore' };
      }),
    async getEntitlement() {
      if (billing.isOnline && billing.entitlement) {
        const lastVerifiedAt = Date.now();
        await cache.update((cached) => ({ ...cached, ...billing.entitlement, lastVerifiedAt }));
      }
      return cache.read();
    },

    /** Completes a payment, as the approval of a pending purchase does. */
    grantProduct(productId) {
      const kind = productId === YEARLY_PRODUCT_ID ? 'yearly' : 'lifetime';
      billing.entitlement = { kind, expiresAt: kind === 'yearly' ? Date.now() + YEAR_MS : null };
      return billing.getEntitlement();
    },
  };
  return billing;
}
