import { formatClockTime } from './clockTime';

test.each([
  [0, 5, '12:05 AM', '00:05'],
  [7, 30, '7:30 AM', '07:30'],
  [12, 0, '12:00 PM', '12:00'],
  [19, 30, '7:30 PM', '19:30'],
])('hour %i, minute %i is %s or %s', (hour, minute, expected12Hour, expected24Hour) => {
  expect(formatClockTime({ hour, minute }, false)).toBe(expected12Hour);
  expect(formatClockTime({ hour, minute }, true)).toBe(expected24Hour);
});
