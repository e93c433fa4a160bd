import * as fc from 'fast-check';

import { addSessions, buildRecord } from '../../test/factories';
import { parseLocalTime } from '../../test/time';
import { decayCompanion, isBedtime } from './companion';
import { shiftDate } from './dates';

const NEW_COMPANION = buildRecord().companion;

function applyDecayUntil(companion, today, isBrushingBlocked = false) {
  return decayCompanion(companion, { sessions: [], today, nowMs: 0, isBrushingBlocked });
}

test.each([
  ['2027-03-09', { mood: 70, energy: 50 }],
  ['2027-03-11', { mood: 70, energy: 30 }],
  ['2027-03-12', { mood: 60, energy: 10 }],
  ['2027-06-01', { mood: 0, energy: 0 }],
])('created on 10 March and never brushed, on %s it has %j', (today, expectedMeters) => {
  expect(applyDecayUntil(NEW_COMPANION, today)).toMatchObject(expectedMeters);
});

test('dates that passed behind the paywall never decay', () => {
  const blockedCompanion = applyDecayUntil(NEW_COMPANION, '2027-03-20', true);
  expect(applyDecayUntil(blockedCompanion, '2027-03-20')).toMatchObject({ mood: 70, energy: 50 });
});

test('the dates on which the app opens do not change the decay', () => {
  const openDateArbitrary = fc.nat(5).map((dayCount) => shiftDate('2027-03-10', dayCount));
  fc.assert(
    fc.property(fc.array(openDateArbitrary), (openDates) => {
      const companion = openDates.reduce(
        (current, date) => applyDecayUntil(current, date),
        NEW_COMPANION,
      );
      expect(applyDecayUntil(companion, '2027-03-15').mood).toBe(30);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a clock set to 2031', '2031-01-01', '2027-03-11'],
  ['travel west', '2027-03-12', '2027-03-12'],
])(
  'after %s and sessions on 10 and 11 March, decay moves from %s to %s',
  (_, openDate, expectedDate) => {
    const record = buildRecord({ companion: applyDecayUntil(NEW_COMPANION, openDate) });
    const sessions = [{ startedAt: '2027-03-10T08:00' }, { startedAt: '2027-03-11T08:00' }];
    expect(addSessions(record, sessions).companion.nextDecayDate).toBe(expectedDate);
  },
);

test('a session raises mood to at most 100', () => {
  expect(addSessions(buildRecord({ companion: { mood: 90 } }), [{}]).companion.mood).toBe(100);
});

test.each([
  ['17:59', '2027-03-10T19:00', false],
  ['18:00', '2027-03-10T19:00', true],
  ['18:00', '2027-03-11T04:59', true],
  ['18:00', '2027-03-11T05:00', false],
])('after a session at %s, isBedtime at %s is %s', (sessionTime, now, expected) => {
  const { recentSessions } = addSessions(buildRecord(), [
    { startedAt: `2027-03-10T${sessionTime}` },
  ]);
  expect(isBedtime(recentSessions, parseLocalTime(now))).toBe(expected);
});
