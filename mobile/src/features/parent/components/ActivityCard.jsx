import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { formatDuration } from '../../../domain/duration';
import { CHART_DAY_COUNT, listChartDays, summarizeSessions } from '../../../domain/statistics';
import { formatCount } from '../../../domain/text';
import { colors, spacing } from '../../../theme';
import { ChartLegend } from './ChartLegend';
import { DayDetail } from './DayDetail';
import { SessionChart } from './SessionChart';

function Statistic({ value, caption }) {
  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.statistic}>
      <AppText variant="label">{value}</AppText>
      <AppText variant="small" color={colors.textSecondary}>
        {caption}
      </AppText>
    </View>
  );
}

export function ActivityCard({ sessions, today }) {
  const [selectedIndex, setSelectedIndex] = useState(CHART_DAY_COUNT - 1);
  const { weekSessionCount, monthSessionCount, averageSec } = summarizeSessions(sessions, today);
  const chartProps = {
    days: listChartDays(sessions, today),
    today,
    selectedIndex,
    onSelect: setSelectedIndex,
  };
  return (
    <Card variant="parent" style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" role="heading">
          Last {CHART_DAY_COUNT} days
        </AppText>
        <ChartLegend />
      </View>
      <SessionChart {...chartProps} />
      <DayDetail {...chartProps} />
      <View style={styles.statistics}>
        <Statistic value={formatCount(weekSessionCount, 'brush', 'brushes')} caption="in 7 days" />
        <Statistic
          value={formatCount(monthSessionCount, 'brush', 'brushes')}
          caption="in 30 days"
        />
        {averageSec !== null && <Statistic value={formatDuration(averageSec)} caption="average" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
