import { Animated, Pressable } from 'react-native';

import { useAnimatedValue } from '../../hooks/useAnimation';
import { useReduceMotion } from '../../hooks/useReduceMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

/** The base of every tappable control: it shrinks while pressed, or fades with Reduce Motion. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  const pressProgress = useAnimatedValue(0);
  const isMotionReduced = useReduceMotion();

  function animatePress(toValue) {
    Animated.spring(pressProgress, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  function interpolatePress(pressedValue) {
    return pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  }

  const feedbackStyle = isMotionReduced
    ? { opacity: interpolatePress(0.7) }
    : { transform: [{ scale: interpolatePress(0.95) }] };
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...pressableProps}
    />
  );
}
