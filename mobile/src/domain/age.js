import { getYear } from 'date-fns/getYear';

import { createRange } from './numbers';

export const MIN_AGE = 1;
export const MAX_AGE = 12;
// The computed age runs up to a year ahead, so 4 is the first value that is surely past age 3.
const PEA_SIZED_PASTE_AGE = 4;
const UNASSISTED_BRUSHING_AGE = 8;

export function getAge(birthYear, nowMs) {
  return getYear(nowMs) - birthYear;
}

/** Returns the selectable years, youngest first. `savedBirthYear` stays selectable at any age. */
export function listBirthYears(nowMs, savedBirthYear) {
  const years = createRange(MIN_AGE, MAX_AGE).map((age) => getYear(nowMs) - age);
  if (savedBirthYear && !years.includes(savedBirthYear)) {
    return [...years, savedBirthYear];
  }
  return years;
}

export function getToothpasteAmount(age) {
  return age < PEA_SIZED_PASTE_AGE ? 'smear' : 'pea';
}

export function needsAdultHelp(age) {
  return age < UNASSISTED_BRUSHING_AGE;
}
