import * as fc from 'fast-check';

import { findNewUnlocks } from './unlocks';

test.each([
  [1, [8, 2, 3]],
  [2, [3, 2, 3]],
  [3, [3, 1, 4]],
  [4, [3, 1, 3]],
  [5, [3, 2, 3]],
])('level %i unlocks %j avatars, backgrounds and cosmetics', (level, expectedCounts) => {
  const unlocks = findNewUnlocks(findNewUnlocks([], level - 1, 0), level, 0);
  const counts = ['avatar', 'background', 'cosmetic'].map(
    (kind) => unlocks.filter((unlock) => unlock.kind === kind).length,
  );
  expect(counts).toEqual(expectedCounts);
});

test('no sequence of levels unlocks an item twice', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5 })), (levels) => {
      const itemIds = levels
        .reduce((unlocks, level) => [...unlocks, ...findNewUnlocks(unlocks, level, 0)], [])
        .map(({ itemId }) => itemId);
      expect(itemIds).toEqual([...new Set(itemIds)]);
    }),
    { seed: 1 },
  );
});
