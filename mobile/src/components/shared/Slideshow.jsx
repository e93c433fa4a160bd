import { Animated, StyleSheet, View } from 'react-native';

import { useSpringValue, useTimedProgress } from '../../hooks/useAnimation';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { spacing } from '../../theme';
import { CoverIllustration } from './Illustration';

const PAN_MS = 15_000;
const PAN_END_SCALE = 1.06;

function Slide({ imageKey, isReached, panDirection }) {
  const isMotionReduced = useReduceMotion();
  const opacity = useSpringValue(isReached ? 1 : 0, { isGentle: true });
  const panProgress = useTimedProgress(PAN_MS, isReached && !isMotionReduced);
  const interpolatePan = (outputRange) =>
    panProgress.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { scale: interpolatePan([1, PAN_END_SCALE]) },
    { translateX: interpolatePan([0, panDirection * spacing.sm]) },
  ];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, transform }]}>
      <CoverIllustration imageKey={imageKey} />
    </Animated.View>
  );
}

/**
 * Fills its parent with `imageKeys[activeIndex]`, which fades in over the previous image and pans
 * slowly. The next image is mounted transparent, so that it is decoded before it is due.
 */
export function Slideshow({ imageKeys, activeIndex, description }) {
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      {imageKeys.map(
        (imageKey, index) =>
          Math.abs(index - activeIndex) <= 1 && (
            <Slide
              key={index}
              imageKey={imageKey}
              isReached={index <= activeIndex}
              panDirection={index % 2 === 0 ? -1 : 1}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
