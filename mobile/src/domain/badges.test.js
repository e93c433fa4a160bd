import * as fc from 'fast-check';

import { addSessions, buildRecord } from '../../test/factories';
import { buildBrushedRecord } from '../../test/rewardFactories';
import { getBadge } from '../catalog/rewards';
import { findNewBadges, getBadgeProgress } from './badges';

test('a new child has earned no badge', () => {
  expect(findNewBadges(buildRecord(), 7)).toEqual([]);
});

test('every threshold that is met earns its badge at the given time', () => {
  expect(findNewBadges(buildRecord({ child: { bestStreak: 7 } }), 99)).toEqual([
    { badgeId: 'streak-3', earnedAt: 99 },
    { badgeId: 'streak-7', earnedAt: 99 },
  ]);
});

test('a badge is never earned twice', () => {
  const childArbitrary = fc.record({
    bestStreak: fc.nat(120),
    level: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(childArbitrary, (child) => {
      const record = buildRecord({ child });
      expect(findNewBadges({ ...record, badges: findNewBadges(record, 1) }, 2)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('an unfinished session does not count toward the modes badge', () => {
  const record = addSessions(buildRecord(), [
    { mode: 'story', startedAt: '2027-03-10T08:00' },
    { mode: 'sing', startedAt: '2027-03-10T09:00' },
    { mode: 'facts', startedAt: '2027-03-10T10:00' },
    { mode: 'fun', startedAt: '2027-03-10T11:00', actualSec: 59 },
  ]);
  expect(record.badges.map(({ badgeId }) => badgeId)).toEqual(['sessions-1']);
});

test.each([
  ['sessions-50', { value: 21, target: 50 }],
  ['streak-14', { value: 11, target: 14 }],
  ['level-4', { value: 21, target: 30 }],
  ['all-modes', { value: 1, target: 4 }],
])('after 21 sessions the progress of %s is %j', (badgeId, expectedProgress) => {
  expect(getBadgeProgress(getBadge(badgeId), buildBrushedRecord(21), '2027-03-10')).toEqual(
    expectedProgress,
  );
});

test('the progress of a streak badge returns to 0 after a skipped date', () => {
  expect(getBadgeProgress(getBadge('streak-14'), buildBrushedRecord(21), '2027-03-12').value).toBe(
    0,
  );
});
