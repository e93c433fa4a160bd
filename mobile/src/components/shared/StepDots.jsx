import { StyleSheet, View } from 'react-native';

import { createRange } from '../../domain/numbers';
import { colors, radii, spacing } from '../../theme';
import { Row } from './Row';

/** Progress through `stepCount` steps on a dark surface. `stepName` is spoken, as in "Page 2 of 8". */
export function StepDots({ stepName, stepCount, stepIndex }) {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${stepName} ${stepIndex + 1} of ${stepCount}`}
      gap={spacing.xs}
    >
      {createRange(0, stepCount - 1).map((index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= stepIndex && styles.reachedDot,
            index === stepIndex && styles.currentDot,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  reachedDot: { backgroundColor: colors.gold },
  currentDot: { width: spacing.lg },
});
