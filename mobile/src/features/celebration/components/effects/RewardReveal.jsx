import { Animated, StyleSheet, View } from 'react-native';

import { Illustration } from '../../../../components/shared/Illustration';
import { PopIn } from '../../../../components/shared/PopIn';
import { interpolateWave, useLoopProgress } from '../../../../hooks/useAnimation';
import { convertToAngle } from '../../../../hooks/useKeyframes';
import { ConfettiBurst } from './ConfettiBurst';

const SWAY_PERIOD_MS = 2200;
const SPARKLE_POSITIONS = [
  { left: '-6%', top: '4%' },
  { right: '-6%', bottom: '10%' },
  { right: '-2%', top: '-4%' },
  { left: '-4%', bottom: '2%' },
];

/** Springs `children` out of a confetti burst into a square of `size`, where they sway among sparkles. */
export function RewardReveal({ size, particleCount, children }) {
  const progress = useLoopProgress(SWAY_PERIOD_MS);
  const transform = [
    { translateY: interpolateWave(progress, 0, -size * 0.03) },
    { rotate: convertToAngle(interpolateWave(progress, -3, 3, 0.25)) },
  ];
  return (
    <View style={{ width: size, height: size }}>
      <ConfettiBurst radius={size * 0.85} particleCount={particleCount} />
      <PopIn initialScale={0.1} style={styles.fill}>
        <Animated.View style={[styles.fill, { transform }]}>{children}</Animated.View>
        {SPARKLE_POSITIONS.map((position, index) => (
          <Animated.View
            key={index}
            style={[
              styles.sparkle,
              position,
              { transform: [{ scale: interpolateWave(progress, 1, 0.4, index / 5) }] },
            ]}
          >
            <Illustration imageKey="icons/sparkle" size={size * 0.16} />
          </Animated.View>
        ))}
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sparkle: { position: 'absolute' },
});
