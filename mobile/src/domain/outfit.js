import { getCosmetic } from '../catalog/unlockables';
import { isUnlocked } from './unlocks';

function excludeSlot(cosmeticIds, slot) {
  return cosmeticIds.filter((id) => getCosmetic(id).slot !== slot);
}

export function isEquipped(child, item) {
  return [child.avatarId, child.backgroundId, ...child.equippedCosmeticIds].includes(item.id);
}

/** Returns `child` with `item`, an entry of UNLOCKABLES, replacing the item in its slot. */
export function applyItem(child, item) {
  switch (item.kind) {
    case 'avatar':
      return { ...child, avatarId: item.id };
    case 'background':
      return { ...child, backgroundId: item.id };
    default:
      return {
        ...child,
        equippedCosmeticIds: [...excludeSlot(child.equippedCosmeticIds, item.slot), item.id],
      };
  }
}

/** Returns the same `record` if `item` is locked or already equipped. */
export function equipItem(record, item) {
  const { child } = record;
  const canEquip = isUnlocked(item, child.level) && !isEquipped(child, item);
  return canEquip ? { ...record, child: applyItem(child, item) } : record;
}

/** Returns the same `record` if `slot` is empty. */
export function clearSlot(record, slot) {
  const { child } = record;
  const equippedCosmeticIds = excludeSlot(child.equippedCosmeticIds, slot);
  const isChanged = equippedCosmeticIds.length < child.equippedCosmeticIds.length;
  return isChanged ? { ...record, child: { ...child, equippedCosmeticIds } } : record;
}
