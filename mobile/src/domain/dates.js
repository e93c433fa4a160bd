import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getHours } from 'date-fns/getHours';
import { parseISO } from 'date-fns/parseISO';

export const SESSION_SLOTS = ['morning', 'evening'];

const EVENING_START_HOUR = 14;

/** Returns 'yyyy-MM-dd' in the device's time zone. Such dates sort correctly as strings. */
export function getLocalDate(timestampMs) {
  return formatISO(timestampMs, { representation: 'date' });
}

export function getSlotOfHour(hour) {
  return hour < EVENING_START_HOUR ? 'morning' : 'evening';
}

export function getSessionSlot(timestampMs) {
  return getSlotOfHour(getHours(timestampMs));
}

export function shiftDate(localDate, dayCount) {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The result is false when `earlierDate` is null. */
export function isNextDate(earlierDate, laterDate) {
  return earlierDate !== null && countDaysBetween(earlierDate, laterDate) === 1;
}
