import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Card } from '../../../../components/shared/Card';
import { InlineIllustration } from '../../../../components/shared/Illustration';
import { Row } from '../../../../components/shared/Row';
import { formatDuration } from '../../../../domain/duration';
import { formatCount } from '../../../../domain/text';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { colors, spacing } from '../../../../theme';

function listStats({ session, starCount, moodGain }, child) {
  const starStat = {
    imageKey: 'icons/star',
    value: child.stars,
    label: `+${formatCount(starCount, 'star')}`,
  };
  if (!session.completed) {
    const timeStat = {
      imageKey: 'icons/toothbrush',
      value: formatDuration(session.actualSec),
      label: 'of brushing',
    };
    return starCount > 0 ? [starStat, timeStat] : [timeStat];
  }
  return [
    starStat,
    { imageKey: 'icons/flame', value: child.currentStreak, label: 'day streak' },
    { imageKey: 'icons/heart', value: moodGain > 0 ? `+${moodGain}` : '100%', label: 'mood' },
  ];
}

export function SummaryStats({ outcome, child }) {
  const paddingVertical = useLayoutSize().isCompact ? spacing.xs : spacing.ms;
  return (
    <Row>
      {listStats(outcome, child).map(({ imageKey, value, label }) => (
        <Card
          key={imageKey}
          accessible
          aria-label={`${value}, ${label}`}
          style={[styles.stat, { paddingVertical }]}
        >
          <Row gap={spacing.xs}>
            <InlineIllustration imageKey={imageKey} size={24} />
            <AppText variant="heading">{value}</AppText>
          </Row>
          <AppText variant="small" color={colors.textSecondary}>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: 0 },
});
