import { countDaysBetween, isNextDate } from './dates';

/**
 * Returns the streak after a completed session on `sessionDate`. `previousSessionDate` is the
 * localDate of the completed session saved last, or null.
 */
export function updateStreak(child, sessionDate, previousSessionDate) {
  const { currentStreak, bestStreak, lastBrushDate } = child;
  const isDateCounted = lastBrushDate !== null && sessionDate <= lastBrushDate;
  // Two consecutive dates before lastBrushDate show that it came from a clock set in the future.
  const isFutureDateRepair =
    isDateCounted && sessionDate < lastBrushDate && isNextDate(previousSessionDate, sessionDate);

  if (isDateCounted && !isFutureDateRepair) {
    return { currentStreak, bestStreak, lastBrushDate };
  }
  const isContinued = isFutureDateRepair || isNextDate(lastBrushDate, sessionDate);
  const nextStreak = isContinued ? currentStreak + 1 : 1;
  return {
    currentStreak: nextStreak,
    bestStreak: Math.max(bestStreak, nextStreak),
    lastBrushDate: sessionDate,
  };
}

export function getDisplayedStreak({ currentStreak, lastBrushDate }, today) {
  const isActive = lastBrushDate !== null && countDaysBetween(lastBrushDate, today) <= 1;
  return isActive ? currentStreak : 0;
}
