import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { PopIn } from '../../../../components/shared/PopIn';
import { interpolateWave, useLoopProgress } from '../../../../hooks/useAnimation';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { createParticles } from './particles';

const FALL_PERIOD_MS = 4200;
const PARTICLES = createParticles(28);

function getFallStyle({ id, x, y }, progress, height) {
  const fallFraction = Animated.modulo(Animated.add(progress, y), 1);
  const spinDegrees = id % 2 === 0 ? 720 : -540;
  return {
    left: `${x * 98}%`,
    opacity: fallFraction.interpolate({ inputRange: [0, 0.1, 0.85, 1], outputRange: [0, 1, 1, 0] }),
    transform: [
      { translateY: Animated.multiply(fallFraction, height) },
      { translateX: interpolateWave(progress, -14, 14, x) },
      {
        rotate: fallFraction.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', `${spinDegrees}deg`],
        }),
      },
    ],
  };
}

/** Fills its parent with falling confetti, which is motionless with Reduce Motion. */
export const Confetti = memo(function Confetti() {
  const [{ height }, handleLayout] = useMeasuredSize();
  const progress = useLoopProgress(FALL_PERIOD_MS);
  return (
    <PopIn aria-hidden initialScale={1} onLayout={handleLayout} style={styles.area}>
      {PARTICLES.map((particle) => (
        <Animated.View
          key={particle.id}
          style={[particle.style, getFallStyle(particle, progress, height)]}
        />
      ))}
    </PopIn>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
