import { LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../src/domain/products';

// Outside the app's key prefix, so that purchases survive "Erase all data" like a store account's.
export const SANDBOX_STORE_KEY = 'sandboxStore';

const DEFAULT_ACCOUNT = { purchases: [], resultCode: 'success', delayMs: 400 };
const PRICES_BY_PRODUCT_ID = { [LIFETIME_PRODUCT_ID]: 39.99, [YEARLY_PRODUCT_ID]: 19.99 };

/**
 * A StoreAdapter that charges nothing. Like Google Play, it reports no expiry, so a yearly plan's
 * date comes from the server. The JSON under SANDBOX_STORE_KEY overrides DEFAULT_ACCOUNT.
 */
export function createSandboxStore({ storage, clock, random }) {
  async function readAccount() {
    return { ...DEFAULT_ACCOUNT, ...JSON.parse(await storage.getItem(SANDBOX_STORE_KEY)) };
  }

  async function readAccountAfterDelay() {
    const account = await readAccount();
    await new Promise((resolve) => setTimeout(resolve, account.delayMs));
    return account;
  }

  async function updatePurchases(getNextPurchases) {
    const account = await readAccount();
    const purchases = getNextPurchases(account.purchases);
    await storage.setItem(SANDBOX_STORE_KEY, JSON.stringify({ ...account, purchases }));
  }

  return {
    platform: 'android',
    async getOffers(productId) {
      await readAccountAfterDelay();
      const price = PRICES_BY_PRODUCT_ID[productId];
      return [{ productId, price, displayPrice: `$${price}`, currencyCode: 'USD' }];
    },
    async purchase(productId) {
      const { resultCode } = await readAccountAfterDelay();
      if (resultCode !== 'success') {
        return { code: resultCode, purchases: [] };
      }
      const token = `sandbox:${productId}:${clock.getNowMs()}:${random.createId()}`;
      const purchase = { id: token, productId, token, state: 'purchased', isFinished: false };
      await updatePurchases((purchases) => [...purchases, purchase]);
      return { code: resultCode, purchases: [purchase] };
    },
    getPurchases: async () => (await readAccount()).purchases,
    syncPurchases: async () => (await readAccountAfterDelay()).resultCode,
    finishPurchase: (purchaseId) =>
      updatePurchases((purchases) =>
        purchases.map((purchase) =>
          purchase.id === purchaseId ? { ...purchase, isFinished: true } : purchase,
        ),
      ),
    // Every sandbox purchase is the result of a purchase() call, so there are no updates.
    addPurchasesListener: () => () => {},
  };
}
