import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../../components/shared/AppText';
import { InlineIllustration } from '../../../../components/shared/Illustration';
import { ProgressBar } from '../../../../components/shared/ProgressBar';
import { Row } from '../../../../components/shared/Row';
import { getNextGoal } from '../../../../domain/nextGoal';
import { formatProgress } from '../../../../domain/rewardText';
import { selectToday } from '../../../../store/slices/clockSlice';
import { colors, spacing } from '../../../../theme';

export function NextGoal({ record }) {
  const goal = getNextGoal(record, useSelector(selectToday));
  return (
    <Row style={styles.row}>
      <InlineIllustration imageKey={goal.imageKey} size={42} />
      <View style={styles.details}>
        <Row>
          <AppText variant="labelSmall" numberOfLines={2} style={styles.title}>
            Next: {goal.title}
          </AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {formatProgress(goal)}
          </AppText>
        </Row>
        <ProgressBar label="Next goal" fraction={goal.value / goal.target} height={12} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm },
  details: { flex: 1, gap: spacing.xs },
  title: { flex: 1 },
});
