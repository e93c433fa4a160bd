import { buildStorePurchase } from '../../test/fakeStoreAdapter';
import { applyStorePurchases, applyVerdict, isExpiryProvisional } from './entitlement';

const DAY_MS = 86_400_000;
const TRIAL = { kind: 'none', expiresAt: null, lastVerifiedAt: 0, purchases: [] };
const LIFETIME = buildStorePurchase('lifetime');
const GOOGLE_YEARLY = buildStorePurchase('yearly');
const APPLE_YEARLY = buildStorePurchase('yearly', { expiresAt: 365 * DAY_MS });

function createListing(purchase, day = 0) {
  return (entitlement) => applyStorePurchases(entitlement, [purchase], day * DAY_MS);
}

function createVerdict({ id }, status, expiryDay = null) {
  const verdict = { status, expiresAt: expiryDay && expiryDay * DAY_MS };
  return (entitlement) => applyVerdict(entitlement, { purchaseId: id, verdict }, 0);
}

function applyEvents(...events) {
  return events.reduce((entitlement, applyEvent) => applyEvent(entitlement), TRIAL);
}

function getExpiryDay(...events) {
  return applyEvents(...events).expiresAt / DAY_MS;
}

test.each([
  { state: 'pending' },
  { state: 'suspended' },
  { state: 'unverified' },
  { productId: 'brushwood.unknown' },
])('a purchase with %j grants nothing', (fields) => {
  expect(applyEvents(createListing({ ...LIFETIME, ...fields }))).toBe(TRIAL);
});

test('lifetime plus an expired yearly plan is lifetime', () => {
  const entitlement = applyEvents(
    createListing(LIFETIME),
    createListing(APPLE_YEARLY, 400),
    createVerdict(APPLE_YEARLY, 'expired', 365),
  );
  expect(entitlement).toMatchObject({ kind: 'lifetime', expiresAt: null });
});

test.each([
  ['revoked', 'none'],
  ['invalid', 'none'],
  ['pending', 'lifetime'],
])('after the verdict "%s" a lifetime purchase gives %s', (status, expectedKind) => {
  expect(applyEvents(createListing(LIFETIME), createVerdict(LIFETIME, status)).kind).toBe(
    expectedKind,
  );
});

test('a refund that the store reports removes access without the server', () => {
  const refund = createListing({ ...LIFETIME, state: 'revoked' });
  expect(applyEvents(createListing(LIFETIME), refund).kind).toBe('none');
});

test('a reversed refund restores access', () => {
  const verdicts = [createVerdict(LIFETIME, 'revoked'), createVerdict(LIFETIME, 'active')];
  expect(applyEvents(createListing(LIFETIME), ...verdicts).kind).toBe('lifetime');
});

test('a verdict that arrives after an erase changes nothing', () => {
  expect(applyEvents(createVerdict(LIFETIME, 'active'))).toBe(TRIAL);
});

describe('a Google yearly plan', () => {
  const purchase = createListing(GOOGLE_YEARLY);
  const confirmation = createVerdict(GOOGLE_YEARLY, 'active', 365);

  test('gets 7 provisional days', () => {
    expect(getExpiryDay(purchase)).toBe(7);
  });

  test('has its provisional days renewed while the store lists it', () => {
    expect(getExpiryDay(purchase, createListing(GOOGLE_YEARLY, 30))).toBe(37);
  });

  test('has a provisional expiry only until the server confirms it', () => {
    expect(isExpiryProvisional(applyEvents(purchase))).toBe(true);
    expect(isExpiryProvisional(applyEvents(purchase, confirmation))).toBe(false);
  });

  test.each([
    [364, 365],
    [366, 373],
  ])('confirmed until day 365 and listed on day %i ends on day %i', (day, expectedDay) => {
    expect(getExpiryDay(purchase, confirmation, createListing(GOOGLE_YEARLY, day))).toBe(
      expectedDay,
    );
  });

  test('stays expired when a stale store cache lists it', () => {
    const expiry = createVerdict(GOOGLE_YEARLY, 'expired', 2);
    expect(getExpiryDay(purchase, expiry, createListing(GOOGLE_YEARLY, 3))).toBe(2);
  });

  test('stays refused when a stale store cache lists it', () => {
    const refusal = createVerdict(GOOGLE_YEARLY, 'revoked');
    expect(applyEvents(purchase, refusal, createListing(GOOGLE_YEARLY, 1)).kind).toBe('none');
  });

  test('keeps access when a replaced token is revoked', () => {
    const successor = createListing(buildStorePurchase('yearly', { id: 'yearly-2' }), 10);
    expect(getExpiryDay(purchase, successor, createVerdict(GOOGLE_YEARLY, 'revoked'))).toBe(17);
  });
});

describe('an Apple yearly plan', () => {
  const confirmedPurchase = [
    createListing(APPLE_YEARLY),
    createVerdict(APPLE_YEARLY, 'active', 365),
  ];
  const gracePeriod = createListing({ ...APPLE_YEARLY, graceExpiresAt: 381 * DAY_MS }, 366);

  test('gets no provisional days after its expiry', () => {
    expect(getExpiryDay(...confirmedPurchase, createListing(APPLE_YEARLY, 366))).toBe(365);
  });

  test('keeps an earlier expiry from the server when the store lists it again', () => {
    const verdict = createVerdict(APPLE_YEARLY, 'active', 200);
    expect(getExpiryDay(...confirmedPurchase, verdict, createListing(APPLE_YEARLY, 1))).toBe(200);
  });

  test('is extended by a renewal without the server', () => {
    const renewal = buildStorePurchase('yearly', { id: 'yearly-2', expiresAt: 730 * DAY_MS });
    expect(getExpiryDay(...confirmedPurchase, createListing(renewal, 365))).toBe(730);
  });

  test('keeps a grace period that a later listing omits', () => {
    expect(getExpiryDay(...confirmedPurchase, gracePeriod, createListing(APPLE_YEARLY, 367))).toBe(
      381,
    );
  });

  test('keeps a grace period whose notification the server missed', () => {
    const verdict = createVerdict(APPLE_YEARLY, 'expired', 365);
    expect(getExpiryDay(...confirmedPurchase, gracePeriod, verdict)).toBe(381);
  });

  test('stays refused when the transaction is signed again', () => {
    const refusal = createVerdict(APPLE_YEARLY, 'revoked');
    const listing = createListing({ ...APPLE_YEARLY, token: 'second-signature' });
    expect(applyEvents(...confirmedPurchase, refusal, listing).kind).toBe('none');
  });
});
