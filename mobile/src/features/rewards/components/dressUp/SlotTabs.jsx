import { StyleSheet } from 'react-native';

import { getUnlockable } from '../../../../catalog/unlockables';
import { Row } from '../../../../components/shared/Row';
import { Touchable } from '../../../../components/shared/Touchable';
import { UnlockableThumbnail } from '../../../../components/shared/UnlockableTile';
import { useServices } from '../../../../services/ServicesContext';
import { colors, radii, shadows, spacing } from '../../../../theme';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';

/** An `id` is a cosmetic's slot, or the kind of any other unlockable. */
export const OUTFIT_SLOTS = [
  { id: 'hat', label: 'Hats', coverItemId: 'wizard-hat' },
  { id: 'glasses', label: 'Glasses', coverItemId: 'heart-glasses' },
  { id: 'neck', label: 'Scarves and bows', coverItemId: 'bow-tie' },
  { id: 'avatar', label: 'Buddies', coverItemId: 'bear' },
  { id: 'background', label: 'Places', coverItemId: 'seaside' },
];

export function SlotTabs({ selectedSlot, onSelect }) {
  const { audio } = useServices();
  const { scale } = useLayoutSize();

  function selectSlot(slot) {
    audio.playEffect('select');
    onSelect(slot);
  }

  return (
    <Row role="tablist" gap={0} style={styles.tabs}>
      {OUTFIT_SLOTS.map((slot) => (
        <Touchable
          key={slot.id}
          role="tab"
          aria-label={slot.label}
          aria-selected={slot === selectedSlot}
          onPress={() => selectSlot(slot)}
          style={[styles.tab, slot === selectedSlot && styles.selectedTab]}
        >
          <UnlockableThumbnail item={getUnlockable(slot.coverItemId)} size={42 * scale} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { borderRadius: radii.parentCard, backgroundColor: colors.card, ...shadows.card },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.parentCard,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primaryLight, backgroundColor: colors.primaryTint },
});
