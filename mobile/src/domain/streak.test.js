import * as fc from 'fast-check';

import { addSessions, buildRecord } from '../../test/factories';
import { setTimeZone } from '../../test/time';
import { shiftDate } from './dates';
import { getDisplayedStreak, updateStreak } from './streak';

const STREAK = { currentStreak: 4, bestStreak: 4, lastBrushDate: '2027-03-10' };

function addSessionsAt(record, ...startTimes) {
  return addSessions(
    record,
    startTimes.map((startedAt) => ({ startedAt })),
  );
}

test.each([
  ['the same date keeps it', '2027-03-10', 4, 4],
  ['the next date raises it', '2027-03-11', 5, 5],
  ['a skipped date resets it', '2027-03-12', 1, 4],
])('with a streak of 4, %s', (_, sessionDate, currentStreak, bestStreak) => {
  expect(updateStreak(STREAK, sessionDate, '2027-03-10')).toEqual({
    currentStreak,
    bestStreak,
    lastBrushDate: sessionDate,
  });
});

test('the 23-hour date of 28 March 2027 in Berlin continues a streak', () => {
  setTimeZone('Europe/Berlin');
  const { child } = addSessionsAt(buildRecord(), '2027-03-28T00:30', '2027-03-29T00:10');
  expect(child.currentStreak).toBe(2);
});

test('travel from Tokyo to the previous date in Honolulu keeps the streak', () => {
  setTimeZone('Asia/Tokyo');
  const record = addSessionsAt(buildRecord(), '2027-01-09T08:00', '2027-01-10T08:00');
  setTimeZone('Pacific/Honolulu');

  expect(addSessionsAt(record, '2027-01-09T20:00').child).toMatchObject({
    currentStreak: 2,
    lastBrushDate: '2027-01-10',
  });
});

test('two consecutive dates repair a lastBrushDate in the future', () => {
  const { child } = addSessionsAt(
    buildRecord(),
    '2031-01-01T08:00',
    '2027-03-10T08:00',
    '2027-03-11T08:00',
  );
  expect(child).toMatchObject({ currentStreak: 2, lastBrushDate: '2027-03-11' });
});

test('no session before lastBrushDate lowers the streak', () => {
  const earlierDateArbitrary = fc
    .integer({ min: -20, max: 0 })
    .map((dayCount) => shiftDate('2027-03-10', dayCount));
  fc.assert(
    fc.property(earlierDateArbitrary, earlierDateArbitrary, (sessionDate, previousSessionDate) => {
      expect(
        updateStreak(STREAK, sessionDate, previousSessionDate).currentStreak,
      ).toBeGreaterThanOrEqual(4);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-03-09', 4],
  ['2027-03-11', 4],
  ['2027-03-12', 0],
])('on %s the displayed streak is %i', (today, expectedStreak) => {
  expect(getDisplayedStreak(STREAK, today)).toBe(expectedStreak);
});
