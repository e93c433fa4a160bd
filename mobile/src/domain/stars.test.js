import * as fc from 'fast-check';

import { DURATIONS_SEC } from './duration';
import { calculateStars } from './stars';

test.each([
  [0, 60, 0],
  [29, 60, 0],
  [30, 60, 1],
  [59, 60, 1],
  [60, 60, 3],
  [37, 75, 0],
  [38, 75, 1],
  [120, 120, 3],
])('%i s of %i s earns %i stars', (actualSec, plannedSec, expectedCount) => {
  expect(calculateStars(actualSec, plannedSec)).toBe(expectedCount);
});

test('one more second never earns fewer stars', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.constantFrom(...DURATIONS_SEC), (actualSec, plannedSec) => {
      expect(calculateStars(actualSec + 1, plannedSec)).toBeGreaterThanOrEqual(
        calculateStars(actualSec, plannedSec),
      );
    }),
    { seed: 1 },
  );
});
