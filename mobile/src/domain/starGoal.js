import { sumNumbers } from './numbers';
import { STARS_PER_SESSION } from './stars';

export function countGoalStars(goal) {
  return sumNumbers(Object.values(goal.starsBySlot));
}

export function isGoalReached(goal) {
  return countGoalStars(goal) >= goal.targetStars;
}

/** Adds a session's stars, up to the target and up to one session's worth per date and slot. */
export function addGoalStars(goal, session, starCount) {
  const slotKey = `${session.localDate}:${session.slot}`;
  const slotStarCount = goal.starsBySlot[slotKey] ?? 0;
  const addedCount = Math.min(
    starCount,
    STARS_PER_SESSION - slotStarCount,
    goal.targetStars - countGoalStars(goal),
  );
  if (addedCount <= 0) {
    return goal;
  }
  return { ...goal, starsBySlot: { ...goal.starsBySlot, [slotKey]: slotStarCount + addedCount } };
}
