import { STICKERS } from '../catalog/rewards';
import { pickItem } from './sampling';

// Cumulative form of the drop weights 70, 20, 8 and 2.
const RARITY_UPPER_BOUNDS = [
  { rarity: 'common', upperBound: 0.7 },
  { rarity: 'rare', upperBound: 0.9 },
  { rarity: 'epic', upperBound: 0.98 },
  { rarity: 'legendary', upperBound: 1 },
];

export function findOwnedSticker(ownedStickers, stickerId) {
  return ownedStickers.find((owned) => owned.stickerId === stickerId);
}

/** Draws a rarity, then a sticker of it, preferring one that is not in `ownedStickers`. */
export function drawSticker(ownedStickers, getFraction) {
  const rarityFraction = getFraction();
  const { rarity } = RARITY_UPPER_BOUNDS.find(({ upperBound }) => rarityFraction < upperBound);
  const candidates = STICKERS.filter((sticker) => sticker.rarity === rarity);
  const missingCandidates = candidates.filter(({ id }) => !findOwnedSticker(ownedStickers, id));
  return pickItem(missingCandidates.length > 0 ? missingCandidates : candidates, getFraction());
}

export function addSticker(ownedStickers, stickerId, nowMs) {
  if (!findOwnedSticker(ownedStickers, stickerId)) {
    return [...ownedStickers, { stickerId, count: 1, firstAt: nowMs, isNew: true }];
  }
  return ownedStickers.map((owned) =>
    owned.stickerId === stickerId ? { ...owned, count: owned.count + 1 } : owned,
  );
}
