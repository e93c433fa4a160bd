import * as fc from 'fast-check';

import { createSeededRandom } from '../../test/seededRandom';
import { STICKERS } from '../catalog/rewards';
import { sumNumbers } from './numbers';
import { addSticker, drawSticker } from './stickers';

const RARITIES = ['common', 'rare', 'epic', 'legendary'];
const fractionArbitrary = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

function countByRarity(stickers) {
  return RARITIES.map((rarity) => stickers.filter((sticker) => sticker.rarity === rarity).length);
}

function addStickers(stickers) {
  return stickers.reduce((ownedStickers, { id }) => addSticker(ownedStickers, id, 0), []);
}

test('the catalog has 30 common, 16 rare, 9 epic and 5 legendary stickers', () => {
  expect(countByRarity(STICKERS)).toEqual([30, 16, 9, 5]);
});

test.each([
  ['an empty album', []],
  [
    'an album with every legendary sticker',
    STICKERS.filter(({ rarity }) => rarity === 'legendary'),
  ],
])('100,000 seeded draws for %s follow the weights 70, 20, 8 and 2', (_, stickers) => {
  const { getFraction } = createSeededRandom();
  const ownedStickers = addStickers(stickers);
  const draws = Array.from({ length: 100_000 }, () => drawSticker(ownedStickers, getFraction));
  expect(countByRarity(draws).map((count) => Math.round(count / 1000))).toEqual([70, 20, 8, 2]);
});

test.each([
  [0, 'common'],
  [0.6999, 'common'],
  [0.7, 'rare'],
  [0.8999, 'rare'],
  [0.9, 'epic'],
  [0.9799, 'epic'],
  [0.98, 'legendary'],
  [0.9999, 'legendary'],
])('the random value %f draws the rarity %s', (fraction, expectedRarity) => {
  expect(drawSticker([], () => fraction).rarity).toBe(expectedRarity);
});

test('a duplicate is drawn exactly when its whole rarity is owned', () => {
  fc.assert(
    fc.property(fc.subarray(STICKERS), fractionArbitrary, (stickers, fraction) => {
      const drawn = drawSticker(addStickers(stickers), () => fraction);
      const isRarityOwned = STICKERS.filter(({ rarity }) => rarity === drawn.rarity).every(
        (sticker) => stickers.includes(sticker),
      );
      expect(stickers.includes(drawn)).toBe(isRarityOwned);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a first sticker is marked new', () => {
  expect(addSticker([], 'acorn', 5)).toEqual([
    { stickerId: 'acorn', count: 1, firstAt: 5, isNew: true },
  ]);
});

test('a duplicate changes only the count', () => {
  const owned = { stickerId: 'acorn', count: 2, firstAt: 5, isNew: false };
  expect(addSticker([owned], 'acorn', 9)).toEqual([
    { stickerId: 'acorn', count: 3, firstAt: 5, isNew: false },
  ]);
});

test('the counts total the number of added stickers', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STICKERS), { size: 'medium' }), (stickers) => {
      expect(sumNumbers(addStickers(stickers).map(({ count }) => count))).toBe(stickers.length);
    }),
    { seed: 1 },
  );
});
