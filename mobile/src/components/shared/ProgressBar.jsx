import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';

import { useSpringValue } from '../../hooks/useAnimation';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { colors, gradients, radii } from '../../theme';

/** `fraction` runs from 0 to 1. The fill slides, because the native driver cannot animate a width. */
export function ProgressBar({ fraction, label, gradient = gradients.mint, height = 14, style }) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const translateX = useSpringValue(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: [-width, 0],
    extrapolate: 'clamp',
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      onLayout={handleLayout}
      style={[styles.track, { height }, style]}
    >
      <Animated.View style={[styles.slider, { width, height, transform: [{ translateX }] }]}>
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  slider: { position: 'absolute' },
  fill: { flex: 1, borderRadius: radii.pill },
});
