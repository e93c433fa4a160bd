import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { colors, radii } from '../../../../theme';
import { EASE_IN, EASE_OUT, useKeyframes } from '../../../../hooks/useKeyframes';
import { createParticles } from './particles';

const BURST_MS = 900;
const RING_MS = 450;

/** A ring and confetti that expand once from the parent's center. Absent with Reduce Motion. */
export const ConfettiBurst = memo(function ConfettiBurst({
  radius,
  particleCount = 24,
  startMs = 0,
}) {
  const endMs = startMs + BURST_MS;
  const interpolateKeyframes = useKeyframes(endMs);
  if (useReduceMotion()) {
    return null;
  }
  const expansion = interpolateKeyframes([startMs, 0.1], [endMs, 1, EASE_OUT]);
  const opacity = interpolateKeyframes([startMs, 0], [startMs + 30, 1], [endMs, 0, EASE_IN]);
  const ringStyle = {
    width: 2 * radius,
    height: 2 * radius,
    opacity: interpolateKeyframes([startMs, 0.9], [startMs + RING_MS, 0]),
    transform: [{ scale: expansion }],
  };
  return (
    <Animated.View style={[styles.area, { opacity }]}>
      <Animated.View style={[styles.ring, ringStyle]} />
      {createParticles(particleCount).map(({ id, y, style }) => {
        const transform = [
          { rotate: `${(id * 360) / particleCount}deg` },
          { translateY: Animated.multiply(expansion, radius * (0.7 + 0.6 * y)) },
        ];
        return <Animated.View key={id} style={[style, { transform }]} />;
      })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 8,
    borderColor: colors.goldTint,
  },
});
