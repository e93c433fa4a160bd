import { Animated, StyleSheet } from 'react-native';

import { Illustration } from '../../../../components/shared/Illustration';
import { useTimedProgress } from '../../../../hooks/useAnimation';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';

const BURST_MS = 1200;
const SPARKLE_ANGLES = ['0deg', '72deg', '144deg', '216deg', '288deg'];

/** Sparkles that fly out once from the center of a parent of `size`, or only fade with Reduce Motion. */
export function SparkleBurst({ size }) {
  const progress = useTimedProgress(BURST_MS);
  const distanceFractions = useReduceMotion() ? [0.4, 0.4, 0.4] : [0, 0.65, 0.9];
  const translateY = progress.interpolate({
    inputRange: [0, 0.3, 1],
    outputRange: distanceFractions.map((fraction) => -fraction * size),
  });
  const opacity = progress.interpolate({ inputRange: [0, 0.1, 0.6, 1], outputRange: [0, 1, 1, 0] });

  return SPARKLE_ANGLES.map((rotate) => (
    <Animated.View
      key={rotate}
      style={[styles.sparkle, { opacity, transform: [{ rotate }, { translateY }] }]}
    >
      <Illustration imageKey="icons/sparkle" size={size / 2} />
    </Animated.View>
  ));
}

const styles = StyleSheet.create({
  sparkle: { position: 'absolute', top: '25%', left: '25%' },
});
