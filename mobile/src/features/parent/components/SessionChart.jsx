import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Row } from '../../../components/shared/Row';
import { listAxisMinutes } from '../../../domain/statistics';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors, spacing } from '../../../theme';
import { ChartBar, WEEKDAY_LABEL_HEIGHT } from './ChartBar';

const AXIS_WIDTH = 44;
const GRID_ROW_HEIGHT = 20;

export function SessionChart({ days, today, selectedIndex, onSelect }) {
  const { isTablet, scale } = useLayoutSize();
  const plotHeight = isTablet ? 192 : 120;
  const axisMinutes = listAxisMinutes(days);
  const heightPerMinute = plotHeight / axisMinutes.at(-1);
  return (
    <View style={{ height: spacing.sm + plotHeight + WEEKDAY_LABEL_HEIGHT }}>
      {axisMinutes.map((minutes) => (
        <Row
          key={minutes}
          aria-hidden
          style={[styles.gridRow, { bottom: minutes * heightPerMinute }]}
        >
          {/* The axis has a fixed width. The day's detail repeats its values in scalable text. */}
          <AppText variant="small" color={colors.textSecondary} maxFontSizeMultiplier={1}>
            {minutes} min
          </AppText>
          <View style={styles.gridLine} />
        </Row>
      ))}
      <View style={[styles.bars, { marginLeft: AXIS_WIDTH * scale }]}>
        {days.map((day, index) => (
          <ChartBar
            key={day.localDate}
            day={day}
            today={today}
            heightPerSec={heightPerMinute / 60}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    width: '100%',
    height: GRID_ROW_HEIGHT,
    marginBottom: WEEKDAY_LABEL_HEIGHT - GRID_ROW_HEIGHT / 2,
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  bars: { flex: 1, flexDirection: 'row' },
});
