/** Returns a paid Google Play purchase of `brushwood.<kind>`. With `expiresAt` it is an Apple one. */
export function buildStorePurchase(kind, { id = `${kind}-1`, ...overrides } = {}) {
  const productId = `brushwood.${kind}`;
  return { id, productId, token: id, state: 'purchased', isFinished: false, ...overrides };
}

/** A StoreAdapter whose account owns `purchases`. Each native call is a Jest mock. */
export function createFakeStoreAdapter(purchases = []) {
  const listeners = new Set();
  const adapter = {
    platform: 'android',
    purchases,
    getOffers: jest.fn(async (productId) => [
      { productId, displayPrice: '$12.00', price: 12, currencyCode: 'USD' },
    ]),
    purchase: jest.fn(async (productId) => {
      const purchase = buildStorePurchase(productId.replace('brushwood.', ''));
      adapter.purchases = [...adapter.purchases, purchase];
      return { code: 'success', purchases: [purchase] };
    }),
    getPurchases: jest.fn(async () => adapter.purchases),
    syncPurchases: jest.fn(async () => 'success'),
    finishPurchase: jest.fn(async () => {}),
    addPurchasesListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPurchase: (purchase) =>
      listeners.forEach((listener) => listener({ purchases: [purchase] })),
  };
  return adapter;
}
