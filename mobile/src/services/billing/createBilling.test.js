import { setConnected } from '../../../test/fakeNetwork';
import { buildStorePurchase } from '../../../test/fakeStoreAdapter';
import { loadBilling } from '../../../test/loadBilling';
import { flushPromises } from '../../../test/time';

const LIFETIME = buildStorePurchase('lifetime');
const PENDING_LIFETIME = buildStorePurchase('lifetime', { state: 'pending' });

test('the regular offer is bought, not a promotion', async () => {
  const { billing, storeAdapter } = await loadBilling();
  storeAdapter.getOffers.mockResolvedValue([
    { offerId: 'promotion', offerToken: 'promotion-token' },
    { offerId: null, offerToken: 'regular-token' },
  ]);
  await billing.purchase('brushwood.yearly');
  expect(storeAdapter.purchase.mock.calls).toEqual([['brushwood.yearly', 'regular-token']]);
});

test('a product that the store omits leaves the other one on offer', async () => {
  const { billing, storeAdapter } = await loadBilling();
  storeAdapter.getOffers.mockResolvedValueOnce([]);
  expect(await billing.getProducts()).toMatchObject({
    products: [{ productId: 'brushwood.yearly' }],
  });
});

test('a store that returns no prices is unavailable', async () => {
  const { billing, storeAdapter } = await loadBilling();
  storeAdapter.getOffers.mockRejectedValue(new Error('Injected store failure'));
  expect(await billing.getProducts()).toEqual({ outcome: 'unavailable' });
});

test.each(['getProducts', 'purchase', 'restore'])('%s reports airplane mode', async (method) => {
  const { billing } = await loadBilling();
  setConnected(false);
  expect(await billing[method]('brushwood.lifetime')).toEqual({ outcome: 'offline' });
});

test.each([
  ['cancelled', 'cancelled', []],
  ['failed', 'refused', []],
  ['unavailable', 'unavailable', []],
  ['pending', 'pending', []],
  ['success', 'pending', [PENDING_LIFETIME]],
])(
  'the unpaid result "%s" is reported as %s and saves nothing',
  async (code, outcome, purchases) => {
    const { billing, storeAdapter, storage } = await loadBilling();
    storeAdapter.purchase.mockResolvedValue({ code, purchases });

    expect(await billing.purchase('brushwood.lifetime')).toEqual({ outcome });
    expect(storage.writtenKeys).toEqual([]);
    expect(storeAdapter.finishPurchase).not.toHaveBeenCalled();
  },
);

test('buying an already owned product restores it', async () => {
  const { billing, storeAdapter } = await loadBilling({ purchases: [LIFETIME] });
  storeAdapter.purchase.mockResolvedValue({ code: 'alreadyOwned', purchases: [] });
  expect(await billing.purchase('brushwood.lifetime')).toEqual({ outcome: 'success' });
});

test('buying a plan that recovered from an account hold is not reported as refused', async () => {
  const { billing, server, storeAdapter } = await loadBilling({
    purchases: [buildStorePurchase('yearly')],
  });
  server.verdictsByToken['yearly-1'] = { status: 'expired', kind: 'yearly', expiresAt: 1000 };
  await billing.getEntitlement();
  server.verdictsByToken['yearly-1'] = {
    status: 'active',
    kind: 'yearly',
    expiresAt: Date.parse('2028-03-10T08:00Z'),
  };
  storeAdapter.purchase.mockResolvedValue({ code: 'alreadyOwned', purchases: [] });
  expect(await billing.purchase('brushwood.yearly')).toEqual({ outcome: 'success' });
});

test('an approval that arrives as a store update unlocks', async () => {
  const { storeAdapter, readEntitlement } = await loadBilling();
  storeAdapter.emitPurchase(LIFETIME);
  await flushPromises();
  expect(readEntitlement().kind).toBe('lifetime');
});

test.each([
  ['success', 'success', [LIFETIME]],
  ['success', 'nothingToRestore', []],
  ['success', 'pending', [PENDING_LIFETIME]],
  ['cancelled', 'success', [LIFETIME]],
  ['cancelled', 'cancelled', []],
  ['failed', 'unavailable', []],
])('restore with sync result "%s" can end as %s', async (code, outcome, purchases) => {
  const { billing, storeAdapter } = await loadBilling({ purchases });
  storeAdapter.syncPurchases.mockResolvedValue(code);
  expect(await billing.restore()).toEqual({ outcome });
});

test('netinfo sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  await loadBilling();
  setConnected(false);
  setConnected(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchSpy).not.toHaveBeenCalled();
});
