import { UNLOCKABLES } from '../catalog/unlockables';

export function isUnlocked(item, level) {
  return item.unlockLevel <= level;
}

/** Returns an Unlock for each item that `level` allows and `unlocks` does not hold. */
export function findNewUnlocks(unlocks, level, nowMs) {
  const unlockedIds = unlocks.map(({ itemId }) => itemId);
  return UNLOCKABLES.filter(
    (item) => isUnlocked(item, level) && !unlockedIds.includes(item.id),
  ).map(({ id, kind }) => ({ itemId: id, kind, unlockedAt: nowMs }));
}
