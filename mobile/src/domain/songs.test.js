import { createRange } from './numbers';
import { listSongsForAge } from './songs';

test.each(createRange(1, 12))('age %i has at least 5 songs', (age) => {
  expect(listSongsForAge(age).length).toBeGreaterThanOrEqual(5);
});

test('age 15 has the songs of age 12', () => {
  expect(listSongsForAge(15)).toEqual(listSongsForAge(12));
});
