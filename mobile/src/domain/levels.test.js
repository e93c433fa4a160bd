import * as fc from 'fast-check';

import { getLevel, getLevelProgress } from './levels';

test.each([
  [0, 1],
  [40, 1],
  [50, 2],
  [140, 2],
  [150, 3],
  [290, 3],
  [300, 4],
  [490, 4],
  [500, 5],
  [7300, 5],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

test('progress is measured from the start of the current level', () => {
  expect(getLevelProgress(90)).toEqual({
    nextLevelXp: 150,
    fraction: 0.4,
    remainingSessionCount: 6,
  });
});

test('the top level has no progress', () => {
  expect(getLevelProgress(500)).toBeNull();
});

test('the level rises on exactly the last remaining session', () => {
  fc.assert(
    fc.property(fc.nat(499), (xp) => {
      const finalXp = xp + 10 * getLevelProgress(xp).remainingSessionCount;
      expect([getLevel(finalXp - 10), getLevel(finalXp)]).toEqual([getLevel(xp), getLevel(xp) + 1]);
    }),
    { seed: 1 },
  );
});
