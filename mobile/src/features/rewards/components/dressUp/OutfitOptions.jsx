import { UNLOCKABLES } from '../../../../catalog/unlockables';
import { ChoiceGrid } from '../../../../components/shared/ChoiceGrid';
import { Icon } from '../../../../components/shared/Icon';
import { OutfitTile, UnlockableTile } from '../../../../components/shared/UnlockableTile';
import { isEquipped } from '../../../../domain/outfit';
import { isUnlocked } from '../../../../domain/unlocks';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useOutfit } from '../../../../hooks/useOutfit';
import { useServices } from '../../../../services/ServicesContext';
import { colors } from '../../../../theme';

/** The items of one slot. A tap on a locked item says at which level it unlocks. */
export function OutfitOptions({ child, slot }) {
  const { audio } = useServices();
  const { wearItem, removeCosmetic } = useOutfit(child.id);
  const { isTablet, scale } = useLayoutSize();
  const items = UNLOCKABLES.filter((item) => (item.slot ?? item.kind) === slot.id);

  function selectItem(item) {
    if (isUnlocked(item, child.level)) {
      audio.speakPrompt(`${item.kind}-${item.id}`);
      wearItem(item);
    } else {
      audio.speakPrompt(`reward-locked-${item.unlockLevel}`);
    }
  }

  return (
    <ChoiceGrid role="radiogroup" aria-label={slot.label} minTileWidth={isTablet ? 104 : 80}>
      {items[0].kind === 'cosmetic' && (
        <OutfitTile
          aria-label="None"
          caption="None"
          isSelected={!items.some((item) => isEquipped(child, item))}
          renderPicture={(size) => (
            <Icon name="cancel" size={size / scale} color={colors.outline} />
          )}
          onPress={() => removeCosmetic(slot.id)}
        />
      )}
      {items.map((item) => (
        <UnlockableTile
          key={item.id}
          item={item}
          isSelected={isEquipped(child, item)}
          isLocked={!isUnlocked(item, child.level)}
          onPress={() => selectItem(item)}
        />
      ))}
    </ChoiceGrid>
  );
}
