import { StyleSheet, View } from 'react-native';

import { countGoalStars, formatGoalProgress } from '../../domain/starGoal';
import { colors, gradients, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineIllustration } from './Illustration';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { StarGoalJar } from './StarGoalJar';
import { useLayoutSize } from '../../hooks/useLayoutSize';

export function StarGoalProgress({ goal }) {
  const { scale } = useLayoutSize();
  return (
    <View style={styles.container}>
      <Row gap={0} style={styles.pictures}>
        <StarGoalJar goal={goal} size={144 * scale} />
        <Icon name="arrow-right-thick" size={32} color={colors.outline} />
        <InlineIllustration imageKey={`treats/${goal.treatId}`} size={104} />
      </Row>
      <AppText variant="title" align="center" role="heading">
        {goal.title}
      </AppText>
      <ProgressBar
        label="Star goal"
        fraction={countGoalStars(goal) / goal.targetStars}
        gradient={gradients.gold}
      />
      <AppText variant="label" color={colors.textSecondary} align="center">
        {formatGoalProgress(goal)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.ms },
  pictures: { justifyContent: 'center' },
});
