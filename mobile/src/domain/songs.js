import { SONGS } from '../catalog/songs';
import { MAX_AGE, MIN_AGE } from './age';
import { clampNumber } from './numbers';

/** A child outside the catalog's age range gets the songs of the nearest age in it. */
export function listSongsForAge(age) {
  const catalogAge = clampNumber(age, MIN_AGE, MAX_AGE);
  return SONGS.filter(({ minAge, maxAge }) => minAge <= catalogAge && catalogAge <= maxAge);
}
