import {
  canStartSession,
  consumeFreeSession,
  countFreeSessionsLeft,
  getLapseReason,
} from './trial';

const NOW_MS = 1000;
const USED_TRIAL = { kind: 'none', expiresAt: null, freeSessionsUsed: 5, purchases: [] };

test.each([
  [{ freeSessionsUsed: 4 }, true],
  [{ freeSessionsUsed: 5 }, false],
  [{ kind: 'lifetime' }, true],
  [{ kind: 'yearly', expiresAt: 1001 }, true],
  [{ kind: 'yearly', expiresAt: 1000 }, false],
  [{ kind: 'yearly', expiresAt: 1000, freeSessionsUsed: 2 }, true],
])('at 1000 ms, canStartSession with %j is %s', (fields, expected) => {
  expect(canStartSession({ ...USED_TRIAL, ...fields }, NOW_MS)).toBe(expected);
});

test('the count of free sessions left is never negative', () => {
  expect(countFreeSessionsLeft({ freeSessionsUsed: 6 })).toBe(0);
});

test.each([
  ['a completed trial session', 1, 'none', true],
  ['a partial trial session', 0, 'none', false],
  ['a completed session after a purchase', 0, 'lifetime', true],
])('%s uses %i free sessions', (_, expectedCount, kind, completed) => {
  const entitlement = consumeFreeSession(
    { kind, freeSessionsUsed: 0 },
    { completed, startedAt: NOW_MS },
  );
  expect(entitlement.freeSessionsUsed).toBe(expectedCount);
});

test.each([
  [{}, null],
  [{ kind: 'yearly', expiresAt: 1001 }, null],
  [{ kind: 'yearly', expiresAt: 999 }, 'expired'],
  [{ purchases: [{ status: 'refused' }] }, 'refused'],
])('at 1000 ms, the lapse reason with %j is %s', (fields, expectedReason) => {
  expect(getLapseReason({ ...USED_TRIAL, ...fields }, NOW_MS)).toBe(expectedReason);
});
