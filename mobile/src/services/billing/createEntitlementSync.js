import {
  applyStorePurchases,
  applyVerdict,
  listPurchasesToFinish,
  listPurchasesToVerify,
} from '../../domain/entitlement';
import { systemClock } from '../clock';

/** Carries the store's purchases and the server's verdicts into `cache`. */
export function createEntitlementSync({ storeAdapter, api, connectivity, cache }) {
  async function verifyPurchase({ id, productId, token }) {
    const verdict = await api.verifyPurchase({ platform: storeAdapter.platform, productId, token });
    await cache.update((entitlement) =>
      applyVerdict(entitlement, { purchaseId: id, verdict }, systemClock.getNowMs()),
    );
  }

  return {
    /** Rejects if the write fails. The purchases then stay unfinished, and the store keeps them. */
    async savePurchases(storePurchases) {
      await cache.update((entitlement) =>
        applyStorePurchases(entitlement, storePurchases, systemClock.getNowMs()),
      );
      // Not awaited: a purchase that fails to finish is listed as unfinished at the next refresh.
      Promise.allSettled(
        listPurchasesToFinish(storePurchases).map(({ id }) => storeAdapter.finishPurchase(id)),
      );
    },

    /** A verdict that is not received or not saved is requested again at the next refresh. */
    async verifyPurchases(storePurchases) {
      if (!(await connectivity.isOffline())) {
        const purchases = listPurchasesToVerify(cache.read(), storePurchases);
        await Promise.allSettled(purchases.map(verifyPurchase));
      }
    },
  };
}
