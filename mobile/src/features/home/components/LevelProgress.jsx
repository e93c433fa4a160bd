import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { ProgressBar } from '../../../components/shared/ProgressBar';
import { Row } from '../../../components/shared/Row';
import { getLevelProgress } from '../../../domain/levels';
import { formatCount } from '../../../domain/text';
import { colors, spacing } from '../../../theme';

export function LevelProgress({ child }) {
  const progress = getLevelProgress(child.xp);
  return (
    <Row style={styles.row}>
      <AppText variant="label">Level {child.level}</AppText>
      <ProgressBar label="Level progress" fraction={progress?.fraction ?? 1} style={styles.bar} />
      <AppText variant="small" color={colors.textSecondary}>
        {progress
          ? formatCount(progress.remainingSessionCount, 'more brush', 'more brushes')
          : 'Top level!'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  bar: { flex: 1 },
});
