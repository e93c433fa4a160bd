import { formatTwoDigits } from './numbers';

/** Returns "19:30" or "7:30 PM". */
export function formatClockTime({ hour, minute }, is24Hour) {
  if (is24Hour) {
    return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
  }
  return `${hour % 12 || 12}:${formatTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function getClockTime(timestampMs) {
  const date = new Date(timestampMs);
  return { hour: date.getHours(), minute: date.getMinutes() };
}
