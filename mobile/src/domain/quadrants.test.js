import { countClearedBugs, getQuadrantIndex, getTargetBugIndex } from './quadrants';

test.each([
  [18_749, 0],
  [18_750, 1],
  [56_250, 3],
  [75_000, 3],
])('%i ms of 75 s is in quadrant index %i', (elapsedMs, expectedIndex) => {
  expect(getQuadrantIndex({ elapsedMs, plannedMs: 75_000 })).toBe(expectedIndex);
});

test.each([
  [0, 0],
  [5000, 1],
  [14_500, 3],
  [15_000, 3],
  [60_000, 12],
])('%i ms of 60 s has cleared %i bugs', (elapsedMs, expectedCount) => {
  expect(countClearedBugs({ elapsedMs, plannedMs: 60_000 })).toBe(expectedCount);
});

test('the brush stays in a cleared quadrant until that quadrant ends', () => {
  expect(getTargetBugIndex({ elapsedMs: 14_500, plannedMs: 60_000 })).toBe(2);
});
