import { getAge } from './age';
import { clampNumber, formatTwoDigits } from './numbers';

/** The session lengths, which are also the Auto durations of levels 1 to 5. */
export const DURATIONS_SEC = [60, 75, 90, 105, 120];
const TODDLER_AGE_LIMIT = 4;
const TODDLER_MAX_SEC = 90;

export function getAutoSec({ level, birthYear }, nowMs) {
  const levelSec = DURATIONS_SEC[level - 1];
  const isToddler = getAge(birthYear, nowMs) < TODDLER_AGE_LIMIT;
  return isToddler ? Math.min(levelSec, TODDLER_MAX_SEC) : levelSec;
}

export function getPlannedSec(child, nowMs) {
  if (child.durationOverrideSec === null) {
    return getAutoSec(child, nowMs);
  }
  return clampNumber(child.durationOverrideSec, DURATIONS_SEC[0], DURATIONS_SEC.at(-1));
}

/** Formats whole seconds as `m:ss`. */
export function formatDuration(totalSec) {
  return `${Math.floor(totalSec / 60)}:${formatTwoDigits(totalSec % 60)}`;
}
