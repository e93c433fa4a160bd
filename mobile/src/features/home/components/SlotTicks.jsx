import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { CheckMark } from '../../../components/shared/CheckMark';
import { Illustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';

const SLOTS = [
  { slot: 'morning', label: 'Morning', imageKey: 'icons/sun' },
  { slot: 'evening', label: 'Evening', imageKey: 'icons/moon' },
];

export function SlotTicks({ completedSlots }) {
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
            style={[styles.slot, isDone && styles.doneSlot]}
          >
            <Illustration imageKey={imageKey} size={30} />
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {label}
            </AppText>
            <CheckMark size={24} isChecked={isDone} />
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    height: sizes.parentTarget,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  doneSlot: { backgroundColor: colors.mintTint },
  label: { flex: 1 },
});
