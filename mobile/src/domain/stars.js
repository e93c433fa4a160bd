export const STARS_PER_SESSION = 3;

export function calculateStars(actualSec, plannedSec) {
  if (actualSec >= plannedSec) {
    return STARS_PER_SESSION;
  }
  return actualSec >= plannedSec / 2 ? 1 : 0;
}
