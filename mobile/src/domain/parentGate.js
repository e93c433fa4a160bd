import { createRange } from './numbers';
import { pickItem } from './sampling';

export const GATE_BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;
// Applies behind a system prompt or purchase sheet: after this long, the parent has left it.
export const GATE_PROMPT_TIMEOUT_MS = 30 * 60 * 1000;
const TIMES_TABLE_AGE = 7;
const STANDARD_FACTORS = [6, 7, 8, 9, 11, 12];

/** Returns two factors. They are beyond the times tables when one of `childAges` is learning them. */
export function createGateQuestion(childAges, getFraction) {
  const factorOptions = childAges.some((age) => age >= TIMES_TABLE_AGE)
    ? [createRange(13, 19), createRange(6, 9)]
    : [STANDARD_FACTORS, STANDARD_FACTORS];
  const [leftFactor, rightFactor] = factorOptions.map((options) =>
    pickItem(options, getFraction()),
  );
  return { leftFactor, rightFactor, answer: leftFactor * rightFactor };
}
