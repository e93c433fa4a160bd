import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Icon } from '../../../components/shared/Icon';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';
import { describeDaySessions, formatDay } from '../sessionDisplay';

/** The selected date's sessions. Its arrows are the full-size alternative to the narrow bars. */
export function DayDetail({ days, today, selectedIndex, onSelect }) {
  const { localDate, sessions } = days[selectedIndex];

  const renderArrow = (label, icon, targetIndex) => (
    <Touchable
      aria-label={label}
      disabled={days[targetIndex] === undefined}
      onPress={() => onSelect(targetIndex)}
      style={styles.arrow}
    >
      <Icon name={icon} />
    </Touchable>
  );

  return (
    <Row gap={0} style={styles.detail}>
      {renderArrow('Previous day', 'chevron-left', selectedIndex - 1)}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="smallBold" align="center">
          {formatDay(localDate, today)}
        </AppText>
        <AppText variant="small" color={colors.textSecondary} align="center">
          {describeDaySessions(sessions)}
        </AppText>
      </View>
      {renderArrow('Next day', 'chevron-right', selectedIndex + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { borderRadius: radii.small, backgroundColor: colors.background },
  text: { flex: 1, paddingVertical: spacing.xs },
  arrow: {
    width: sizes.parentTarget,
    height: sizes.parentTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
