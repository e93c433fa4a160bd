import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { ProgressRing } from '../../../components/shared/ProgressRing';
import { formatDuration } from '../../../domain/duration';
import { getRemainingSec } from '../../../domain/sessionTimer';
import { formatCount } from '../../../domain/text';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { colors, radii, shadows } from '../../../theme';

export function CountdownRing({ size }) {
  const remainingSec = useTimerValue(getRemainingSec);
  const plannedSec = useTimerValue((timer) => timer.plannedMs / 1000);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <ProgressRing fraction={remainingSec / plannedSec} />
      <AppText variant="heading">{formatDuration(remainingSec)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
