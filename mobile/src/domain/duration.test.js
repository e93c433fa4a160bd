import * as fc from 'fast-check';

import { formatDuration, getPlannedSec } from './duration';

const NOW_MS = Date.UTC(2027, 5, 1);
const CHILD = { level: 1, birthYear: 2021, durationOverrideSec: null };

test.each([
  [1, 60],
  [2, 75],
  [3, 90],
  [4, 105],
  [5, 120],
])('Auto at level %i is %i s', (level, expectedSec) => {
  expect(getPlannedSec({ ...CHILD, level }, NOW_MS)).toBe(expectedSec);
});

test.each([
  [2024, 90],
  [2023, 120],
])('Auto at level 5 for birth year %i is %i s', (birthYear, expectedSec) => {
  expect(getPlannedSec({ ...CHILD, level: 5, birthYear }, NOW_MS)).toBe(expectedSec);
});

test('an override replaces the age cap', () => {
  expect(getPlannedSec({ ...CHILD, birthYear: 2025, durationOverrideSec: 120 }, NOW_MS)).toBe(120);
});

test('any override stays within 60 to 120 s', () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 300 }), (durationOverrideSec) => {
      const plannedSec = getPlannedSec({ ...CHILD, durationOverrideSec }, NOW_MS);
      expect(plannedSec).toBeGreaterThanOrEqual(60);
      expect(plannedSec).toBeLessThanOrEqual(120);
    }),
    { seed: 1 },
  );
});

test('65 s is formatted as 1:05', () => {
  expect(formatDuration(65)).toBe('1:05');
});
