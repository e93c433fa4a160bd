import { Animated, StyleSheet } from 'react-native';

import { interpolateWave, useLoopProgress } from '../../hooks/useAnimation';
import { spacing } from '../../theme';
import { Illustration } from './Illustration';

const FLOAT_PERIOD_MS = 3800;

/** The floating "zzz" beside a sleeping Avatar. Its parent has the avatar's size. */
export function SleepMark({ avatarSize }) {
  const translateY = interpolateWave(useLoopProgress(FLOAT_PERIOD_MS), 0, -spacing.ms);
  return (
    <Animated.View style={[styles.mark, { transform: [{ translateY }] }]}>
      <Illustration imageKey="icons/zzz" size={avatarSize * 0.2} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: '18%', right: '2%' },
});
