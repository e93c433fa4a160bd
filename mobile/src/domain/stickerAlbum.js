import { STICKERS } from '../catalog/rewards';
import { findOwnedSticker } from './stickers';

export const STICKER_EDGES = [
  { id: 'silver', minCount: 3 },
  { id: 'gold', minCount: 6 },
];

/** Returns 'silver', 'gold' or null for a sticker that is owned `count` times. */
export function getEdgeId(count) {
  return STICKER_EDGES.findLast(({ minCount }) => count >= minCount)?.id ?? null;
}

export function getNextEdge(count) {
  return STICKER_EDGES.find(({ minCount }) => count < minCount) ?? null;
}

export function isEdgeThreshold(count) {
  return STICKER_EDGES.some(({ minCount }) => count === minCount);
}

export function getOwnedCount(ownedStickers, stickerId) {
  return findOwnedSticker(ownedStickers, stickerId)?.count ?? 0;
}

export function listSetStickers(setId) {
  return STICKERS.filter((sticker) => sticker.setId === setId);
}

export function getSetCoverKey(setId) {
  return `stickers/${listSetStickers(setId)[0].id}`;
}

export function getSetProgress(ownedStickers, setId) {
  const stickers = listSetStickers(setId);
  const ownedInSet = stickers.flatMap(({ id }) => findOwnedSticker(ownedStickers, id) ?? []);
  return {
    value: ownedInSet.length,
    target: stickers.length,
    isComplete: ownedInSet.length === stickers.length,
    hasNewSticker: ownedInSet.some(({ isNew }) => isNew),
  };
}

/** Clears the "new" mark. Returns the same `record` if the sticker has none. */
export function markStickerSeen(record, stickerId) {
  if (!findOwnedSticker(record.stickers, stickerId)?.isNew) {
    return record;
  }
  const stickers = record.stickers.map((owned) =>
    owned.stickerId === stickerId ? { ...owned, isNew: false } : owned,
  );
  return { ...record, stickers };
}
