import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Touchable } from '../../../components/shared/Touchable';
import { getSessionSeries } from '../../../domain/statistics';
import { colors, maxFontScales, radii } from '../../../theme';
import { describeDaySessions, formatDay, formatWeekdayInitial, SERIES } from '../sessionDisplay';

export const WEEKDAY_LABEL_HEIGHT = 28;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 5;

/** One date's sessions, stacked in the order in which they happened. */
export function ChartBar({ day, today, heightPerSec, isSelected, onSelect }) {
  return (
    <Touchable
      aria-label={`${formatDay(day.localDate, today)}: ${describeDaySessions(day.sessions)}`}
      aria-selected={isSelected}
      onPress={onSelect}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <View style={styles.stack}>
        {day.sessions.map((session) => (
          <View
            key={session.id}
            style={[
              styles.segment,
              SERIES[getSessionSeries(session)].markStyle,
              {
                height: Math.max(
                  session.actualSec * heightPerSec - SEGMENT_GAP,
                  MIN_SEGMENT_HEIGHT,
                ),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.weekday}>
        <AppText
          variant={isSelected ? 'smallBold' : 'small'}
          color={isSelected ? colors.primary : colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.child}
        >
          {formatWeekdayInitial(day.localDate)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', borderRadius: radii.small },
  selectedColumn: { backgroundColor: colors.primaryTint },
  stack: {
    flex: 1,
    width: '60%',
    flexDirection: 'column-reverse',
    gap: SEGMENT_GAP,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1, borderRadius: radii.small / 2 },
  weekday: { height: WEEKDAY_LABEL_HEIGHT, justifyContent: 'center' },
});
