import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { ProgressBar } from '../../../components/shared/ProgressBar';
import { Row } from '../../../components/shared/Row';
import { formatProgress } from '../../../domain/rewardText';
import { colors, gradients, spacing } from '../../../theme';

export const HEADING_HEIGHT = 56;

/** The title of a sticker set or badge group. `progress` is `{ value, target }`. */
export function CollectionHeading({ title, progress }) {
  const fraction = progress.value / progress.target;
  return (
    <Row style={styles.heading}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <ProgressBar
        label={title}
        fraction={fraction}
        gradient={fraction === 1 ? gradients.gold : gradients.mint}
        style={styles.bar}
      />
      <AppText variant="small" color={colors.textSecondary}>
        {formatProgress(progress)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { height: HEADING_HEIGHT, paddingHorizontal: spacing.xs },
  bar: { flex: 1 },
});
