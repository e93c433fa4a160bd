import { buildOwnedStickers } from '../../test/rewardFactories';
import { STICKER_SETS } from '../catalog/rewards';
import { getEdgeId, getSetProgress, listSetStickers, markStickerSeen } from './stickerAlbum';

test('the album has 6 sets of 10 stickers', () => {
  expect(STICKER_SETS.map(({ id }) => listSetStickers(id).length)).toEqual([
    10, 10, 10, 10, 10, 10,
  ]);
});

test.each([
  [0, null],
  [2, null],
  [3, 'silver'],
  [5, 'silver'],
  [6, 'gold'],
  [40, 'gold'],
])('a count of %i has the edge %s', (count, expectedEdgeId) => {
  expect(getEdgeId(count)).toBe(expectedEdgeId);
});

test('set progress ignores duplicates and other sets', () => {
  const ownedStickers = buildOwnedStickers([{ id: 'acorn' }, { id: 'tadpole' }], 4);
  expect(getSetProgress(ownedStickers, 'forest-friends')).toEqual({
    value: 1,
    target: 10,
    isComplete: false,
    hasNewSticker: false,
  });
});

test('a set with all its stickers is complete', () => {
  const ownedStickers = buildOwnedStickers(listSetStickers('pond-party'));
  expect(getSetProgress(ownedStickers, 'pond-party').isComplete).toBe(true);
});

test('marking one sticker as seen keeps the other new marks', () => {
  const stickers = ['acorn', 'snail'].map((stickerId) => ({ stickerId, isNew: true }));
  expect(markStickerSeen({ stickers }, 'acorn').stickers).toEqual([
    { stickerId: 'acorn', isNew: false },
    { stickerId: 'snail', isNew: true },
  ]);
});

test('marking a missing sticker as seen returns the same record', () => {
  const record = { stickers: [] };
  expect(markStickerSeen(record, 'acorn')).toBe(record);
});
