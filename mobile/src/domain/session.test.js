import { DURATIONS_SEC } from './duration';
import { updateSessionProgress } from './session';
import { calculateStars } from './stars';

function calculateStarsAt(elapsedMs, plannedSec) {
  return calculateStars(updateSessionProgress({ plannedSec }, elapsedMs).actualSec, plannedSec);
}

test.each(DURATIONS_SEC)('exactly half of %i s earns 1 star', (plannedSec) => {
  expect(calculateStarsAt(plannedSec * 500, plannedSec)).toBe(1);
});

test.each(DURATIONS_SEC)('1 ms less than half of %i s earns no star', (plannedSec) => {
  expect(calculateStarsAt(plannedSec * 500 - 1, plannedSec)).toBe(0);
});
