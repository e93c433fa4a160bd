import { buildRecord, buildSnapshot } from '../../../test/factories';
import { setConnected } from '../../../test/fakeNetwork';
import { buildStorePurchase } from '../../../test/fakeStoreAdapter';
import { loadBilling } from '../../../test/loadBilling';
import { flushPromises, setLocalTime } from '../../../test/time';
import { finishSession } from '../../store/thunks/sessions';

const ACTIVE_VERDICT = { status: 'active', kind: 'lifetime', expiresAt: null };
const PURCHASED_ENTITLEMENT = { kind: 'lifetime', lastVerifiedAt: Date.parse('2027-03-10T08:00Z') };

/** Buys the lifetime unlock on 10 March with the server down, then moves the clock to 11 March. */
async function loadPurchasedBilling(options) {
  const context = await loadBilling(options);
  await context.billing.purchase('brushwood.lifetime');
  await flushPromises();
  setLocalTime('2027-03-11T08:00');
  return context;
}

test('a family that has bought nothing never calls the server', async () => {
  const { billing, server } = await loadBilling();
  await Promise.all([billing.getEntitlement(), billing.getProducts(), billing.restore()]);
  expect(server.requests).toEqual([]);
});

test('the server receives only the platform, product id and token', async () => {
  const { server } = await loadPurchasedBilling();
  expect(server.requests).toEqual([
    {
      url: 'https://api.example.com/v1/purchases/verify',
      body: { platform: 'android', productId: 'brushwood.lifetime', token: 'lifetime-1' },
    },
  ]);
});

test('a purchase unlocks with the server down', async () => {
  const { readEntitlement } = await loadPurchasedBilling();
  expect(readEntitlement()).toMatchObject(PURCHASED_ENTITLEMENT);
});

test('a purchase does not wait for the server', async () => {
  const { billing, server } = await loadBilling();
  server.verdictsByToken['lifetime-1'] = new Promise(() => {});
  expect(await billing.purchase('brushwood.lifetime')).toEqual({ outcome: 'success' });
});

test('without an API address a purchase unlocks and sends no request', async () => {
  const { readEntitlement, server } = await loadPurchasedBilling({ apiUrl: null });
  expect(readEntitlement()).toMatchObject(PURCHASED_ENTITLEMENT);
  expect(server.requests).toEqual([]);
});

test('offline with an empty store list, access and lastVerifiedAt are unchanged', async () => {
  const { billing, storeAdapter } = await loadPurchasedBilling();
  setConnected(false);
  storeAdapter.purchases = [];
  expect(await billing.getEntitlement()).toMatchObject(PURCHASED_ENTITLEMENT);
});

test('an unreachable store leaves the cached entitlement', async () => {
  const { billing, storeAdapter } = await loadPurchasedBilling();
  storeAdapter.getPurchases.mockRejectedValue(new Error('Injected store failure'));
  expect(await billing.getEntitlement()).toMatchObject(PURCHASED_ENTITLEMENT);
});

test.each(['<html>Sign in</html>', { status: 'invalid' }])(
  'the malformed response %j is no verdict',
  async (responseBody) => {
    const { billing, server } = await loadPurchasedBilling();
    server.verdictsByToken['lifetime-1'] = responseBody;
    expect(await billing.getEntitlement()).toMatchObject(PURCHASED_ENTITLEMENT);
  },
);

test('a returning connection verifies the purchase', async () => {
  const { server, readEntitlement } = await loadPurchasedBilling();
  server.verdictsByToken['lifetime-1'] = ACTIVE_VERDICT;
  setConnected(false);
  setConnected(true);
  await flushPromises();
  expect(readEntitlement().lastVerifiedAt).toBe(Date.parse('2027-03-11T08:00Z'));
});

test('a refunded purchase that the store no longer lists is verified once and loses access', async () => {
  const { billing, server, storeAdapter } = await loadPurchasedBilling();
  storeAdapter.purchases = [];
  server.requests = [];
  server.verdictsByToken['lifetime-1'] = { ...ACTIVE_VERDICT, status: 'revoked' };
  await billing.getEntitlement();

  expect(await billing.getEntitlement()).toMatchObject({ kind: 'none' });
  expect(server.requests).toHaveLength(1);
});

test('a purchase is finished only after the entitlement is saved', async () => {
  const { billing, storage, storeAdapter } = await loadBilling();
  storage.shouldFailWrite = () => true;
  await expect(billing.purchase('brushwood.lifetime')).rejects.toThrow('Writing storage key');
  expect(storeAdapter.finishPurchase).not.toHaveBeenCalled();

  storage.shouldFailWrite = () => false;
  await billing.getEntitlement();
  expect(storeAdapter.finishPurchase.mock.calls).toEqual([['lifetime-1']]);
});

test('a failed acknowledgement still unlocks', async () => {
  const { billing, storeAdapter } = await loadBilling();
  storeAdapter.finishPurchase.mockRejectedValue(new Error('Injected store failure'));
  expect(await billing.purchase('brushwood.lifetime')).toEqual({ outcome: 'success' });
});

test('a session that ends during verification keeps its free-session count', async () => {
  const expiredPlan = buildStorePurchase('yearly', { expiresAt: 2000 });
  const { billing, server, store } = await loadBilling({ purchases: [expiredPlan] });
  let sendVerdict;
  server.verdictsByToken['yearly-1'] = new Promise((resolve) => {
    sendVerdict = resolve;
  });
  const entitlementPromise = billing.getEntitlement();
  await flushPromises();
  await store.dispatch(finishSession(buildSnapshot(buildRecord())));
  sendVerdict({ status: 'expired', kind: 'yearly', expiresAt: 3000 });

  expect(await entitlementPromise).toMatchObject({ expiresAt: 3000, freeSessionsUsed: 1 });
});
