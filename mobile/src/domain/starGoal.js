import { z } from 'zod';

import { createIdSchema } from '../catalog/createIdSchema';
import { TREATS } from '../catalog/rewards';
import { SESSION_SLOTS } from './dates';
import { sumNumbers } from './numbers';
import { STARS_PER_SESSION } from './stars';
import { createTextLineSchema } from './text';

/** The fields that a parent edits. The form and stored records share these rules. */
export const starGoalFieldsSchema = z.strictObject({
  treatId: createIdSchema(TREATS),
  title: createTextLineSchema({ maxLength: 30, blankMessage: 'Enter the treat.' }),
  targetStars: z.number().int().positive(),
});

export function countGoalStars(goal) {
  return Math.min(sumNumbers(Object.values(goal.starsBySlot)), goal.targetStars);
}

export function formatGoalProgress(goal) {
  return `${countGoalStars(goal)} of ${goal.targetStars} stars`;
}

export function countDaysToFill(targetStars) {
  return Math.ceil(targetStars / (STARS_PER_SESSION * SESSION_SLOTS.length));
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
