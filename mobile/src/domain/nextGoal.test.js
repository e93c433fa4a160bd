import { buildBrushedRecord, buildOwnedStickers, buildParkGoal } from '../../test/rewardFactories';
import { STICKERS } from '../catalog/rewards';
import { getNextGoal } from './nextGoal';

test.each([
  ['the first brush for a new child', 0, {}, ['Finish your first brush', 0, 1]],
  ['the badge that needs the fewest sessions', 13, {}, ['Reach level 3', 13, 15]],
  [
    'an unfinished star goal before any badge',
    13,
    { starGoal: buildParkGoal(6) },
    ['Trip to the park', 6, 30],
  ],
  [
    'a badge once the star goal is reached',
    13,
    { starGoal: buildParkGoal(30) },
    ['Reach level 3', 13, 15],
  ],
  [
    'the fullest unfinished set when every badge is distant',
    120,
    { stickers: buildOwnedStickers(STICKERS.slice(0, 17)) },
    ['Finish Pond Party', 7, 10],
  ],
  [
    'gold edges once the album is complete',
    120,
    { stickers: buildOwnedStickers(STICKERS, 5) },
    ['Turn your stickers gold', 0, 60],
  ],
])('the next goal is %s', (_, sessionCount, overrides, expectedGoal) => {
  const { title, value, target } = getNextGoal(
    buildBrushedRecord(sessionCount, overrides),
    '2027-03-10',
  );
  expect([title, value, target]).toEqual(expectedGoal);
});
