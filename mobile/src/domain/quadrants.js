export const QUADRANT_IDS = ['upper-left', 'upper-right', 'lower-left', 'lower-right'];
export const BUGS_PER_QUADRANT = 3;
// The last bug vanishes before its quadrant ends, so that the child sees the clean teeth.
const BUG_CLEARING_FRACTION = 0.93;

export function getQuadrantMs(plannedMs) {
  return plannedMs / QUADRANT_IDS.length;
}

export function getQuadrantIndex({ elapsedMs, plannedMs }) {
  return Math.min(Math.floor(elapsedMs / getQuadrantMs(plannedMs)), QUADRANT_IDS.length - 1);
}

/** Returns how many plaque bugs have vanished, over all quadrants in brushing order. */
export function countClearedBugs({ elapsedMs, plannedMs }) {
  const quadrantIndex = getQuadrantIndex({ elapsedMs, plannedMs });
  const quadrantFraction = elapsedMs / getQuadrantMs(plannedMs) - quadrantIndex;
  const clearedFraction = Math.min(quadrantFraction / BUG_CLEARING_FRACTION, 1);
  return quadrantIndex * BUGS_PER_QUADRANT + Math.floor(clearedFraction * BUGS_PER_QUADRANT);
}

/** Returns the index of the bug that the brush is on: the next one to vanish in this quadrant. */
export function getTargetBugIndex(timer) {
  const lastBugIndex = (getQuadrantIndex(timer) + 1) * BUGS_PER_QUADRANT - 1;
  return Math.min(countClearedBugs(timer), lastBugIndex);
}
