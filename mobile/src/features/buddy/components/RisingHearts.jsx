import { Animated, StyleSheet } from 'react-native';

import { Illustration } from '../../../components/shared/Illustration';
import { EASE_OUT, useKeyframes } from '../../../hooks/useKeyframes';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

const END_MS = 1600;
const FADE_IN_MS = 250;
const HEARTS = [
  { left: '84%', startMs: 0, sizeFraction: 0.13 },
  { left: '4%', startMs: 200, sizeFraction: 0.1 },
  { left: '94%', startMs: 500, sizeFraction: 0.07 },
];

export function RisingHearts({ avatarSize }) {
  const interpolateKeyframes = useKeyframes(END_MS);
  const riseDistance = useReduceMotion() ? 0 : avatarSize * 0.2;
  return HEARTS.map(({ left, startMs, sizeFraction }) => {
    const opacity = interpolateKeyframes(
      [startMs, 0],
      [startMs + FADE_IN_MS, 1],
      [END_MS - FADE_IN_MS, 1],
      [END_MS, 0],
    );
    const translateY = interpolateKeyframes([startMs, 0], [END_MS, -riseDistance, EASE_OUT]);
    return (
      <Animated.View
        key={left}
        style={[styles.heart, { left, opacity, transform: [{ translateY }] }]}
      >
        <Illustration imageKey="icons/heart" size={avatarSize * sizeFraction} />
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', top: '24%' },
});
