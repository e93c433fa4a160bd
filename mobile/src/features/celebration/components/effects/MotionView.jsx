import { Animated } from 'react-native';

import { useReduceMotion } from '../../../../hooks/useReduceMotion';

/** Applies an animated `opacity`, and an animated `transform` unless Reduce Motion is on. */
export function MotionView({ opacity = 1, transform, style, children }) {
  const isMotionReduced = useReduceMotion();
  return (
    <Animated.View style={[style, { opacity }, !isMotionReduced && { transform }]}>
      {children}
    </Animated.View>
  );
}
