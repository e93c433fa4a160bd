import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { InlineIllustration } from './Illustration';
import { Row } from './Row';
import { colors, radii, shadows, spacing } from '../../theme';

const SLOTS = [
  { slot: 'morning', label: 'Morning', imageKey: 'icons/sun' },
  { slot: 'evening', label: 'Evening', imageKey: 'icons/moon' },
];

/** Today's morning and evening brushes. Without `hasLabels`, only the pictures name them. */
export function SlotTicks({ completedSlots, hasLabels = true }) {
  return (
    <Row>
      {SLOTS.map(({ slot, label, imageKey }) => {
        const isDone = completedSlots.includes(slot);
        return (
          <Row
            key={slot}
            accessible
            aria-label={`${label} brush ${isDone ? 'done' : 'not done yet'}`}
            gap={spacing.xs}
            style={[
              styles.slot,
              hasLabels ? styles.labeledSlot : styles.pictureSlot,
              isDone && styles.doneSlot,
            ]}
          >
            <InlineIllustration imageKey={imageKey} size={30} />
            {hasLabels && (
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
                {label}
              </AppText>
            )}
            <CheckMark size={24} isChecked={isDone} />
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: radii.pill },
  pictureSlot: {
    padding: spacing.xs,

    backgroundColor: colors.background,
  },
  labeledSlot: {
    flex: 1,
    paddingVertical: 9,
    paddingHorizontal: spacing.ms,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  doneSlot: { backgroundColor: colors.mintTint },
  label: { flex: 1 },
});
