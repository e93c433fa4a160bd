/** The time at which every test starts, in the UTC time zone: a Wednesday morning. */
export const DEFAULT_NOW = '2027-03-10T08:00:00Z';

export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

/** `dateTime` has no offset, as in '2027-03-10T19:30', and is read in the current time zone. */
export function parseLocalTime(dateTime) {
  return new Date(dateTime).getTime();
}

/** Moves the wall clock only: no timer fires and the monotonic clock stays. */
export function setLocalTime(dateTime) {
  jest.setSystemTime(parseLocalTime(dateTime));
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
