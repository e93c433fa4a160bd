import * as fc from 'fast-check';

import { parseLocalTime, setTimeZone } from '../../test/time';
import { countDaysBetween, getLocalDate, getSessionSlot, shiftDate } from './dates';

test.each([
  ['America/Los_Angeles', '2027-01-09'],
  ['Asia/Tokyo', '2027-01-10'],
])('03:30 UTC on 10 January has, in %s, the local date %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(getLocalDate(Date.UTC(2027, 0, 10, 3, 30))).toBe(expectedDate);
});

test.each([
  ['00:00', 'morning'],
  ['13:59', 'morning'],
  ['14:00', 'evening'],
])('a session at %s is in the %s slot', (time, expectedSlot) => {
  expect(getSessionSlot(parseLocalTime(`2027-03-10T${time}`))).toBe(expectedSlot);
});

// Santiago's daylight saving skips midnight, and Lord Howe's shifts by 30 minutes.
test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'countDaysBetween inverts shiftDate in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 800 }), (dayCount) => {
        expect(countDaysBetween('2027-01-01', shiftDate('2027-01-01', dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  },
);
