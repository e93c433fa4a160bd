import { Animated } from 'react-native';

import { useSpringValue } from '../../hooks/useAnimation';
import { useReduceMotion } from '../../hooks/useReduceMotion';

/** Springs its children in when it mounts, or only fades them in with Reduce Motion. */
export function PopIn({ delayMs, initialScale = 0.6, style, ...viewProps }) {
  const progress = useSpringValue(1, { initialValue: 0, delayMs });
  const startScale = useReduceMotion() ? 1 : initialScale;
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [startScale, 1] });
  const opacity = progress.interpolate({
    inputRange: [0, 0.7],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return <Animated.View style={[style, { opacity, transform: [{ scale }] }]} {...viewProps} />;
}
