import { Animated, StyleSheet } from 'react-native';

import { Illustration } from '../../../components/shared/Illustration';
import { PopIn } from '../../../components/shared/PopIn';
import { interpolateWave, useLoopProgress } from '../../../hooks/useAnimation';
import { convertToAngle } from '../../../hooks/useKeyframes';

export const BALL_BOUNCE_MS = 700;
const ARC_INPUTS = [0, 0.1, 0.25, 0.4, 0.5, 0.6, 0.75, 0.9, 1];
const ARC_HEIGHTS = [0, 0.65, 1, 0.65, 0, 0.65, 1, 0.65, 0];

/** A ball that the avatar tosses over its head, from one raised paw to the other. */
export function BouncingBall({ avatarSize }) {
  const progress = useLoopProgress(2 * BALL_BOUNCE_MS);
  const arcOffsets = ARC_HEIGHTS.map((height) => -height * avatarSize * 0.42);
  const transform = [
    { translateX: interpolateWave(progress, 0, avatarSize * 0.62) },
    { translateY: progress.interpolate({ inputRange: ARC_INPUTS, outputRange: arcOffsets }) },
    { rotate: convertToAngle(interpolateWave(progress, 0, 360)) },
  ];
  return (
    <PopIn style={styles.start}>
      <Animated.View style={{ transform }}>
        <Illustration imageKey="icons/ball" size={avatarSize * 0.22} />
      </Animated.View>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  start: { position: 'absolute', left: '8%', top: '30%' },
});
