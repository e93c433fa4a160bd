import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { PopIn } from '../../../../components/shared/PopIn';
import { createRange } from '../../../../domain/numbers';
import { useLoopProgress } from '../../../../hooks/useAnimation';
import { celebrationGradients, colors } from '../../../../theme';
import { Glow } from './Glow';

const RAY_COUNT = 12;
const RAY_PERIOD_MS = 3200;
// Drawn small and scaled up: Android rasterizes an SVG at its layout size.
const RAYS_SIZE = 480;

function Rays() {
  const { width, height } = useWindowDimensions();
  const rotate = useLoopProgress(RAY_PERIOD_MS).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', `${360 / RAY_COUNT}deg`],
  });
  const scale = (1.1 * Math.max(width, height)) / RAYS_SIZE;
  return (
    <Animated.View style={{ transform: [{ scale }, { rotate }] }}>
      <Svg viewBox="0 0 100 100" width={RAYS_SIZE} height={RAYS_SIZE}>
        <Defs>
          <RadialGradient id="ray" cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.textOnDark} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.textOnDark} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {createRange(1, RAY_COUNT).map((rayNumber) => (
          <Path
            key={rayNumber}
            d="M50 50 L43.5 0 H56.5 Z"
            fill="url(#ray)"
            transform={`rotate(${(rayNumber * 360) / RAY_COUNT} 50 50)`}
          />
        ))}
      </Svg>
      <Glow scale={0.48} opacity={0.36} />
    </Animated.View>
  );
}

/** A gradient with turning rays. The colors of `rarity`, if given, fade in over the standard ones. */
export function Backdrop({ rarity }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <LinearGradient colors={celebrationGradients.standard} style={StyleSheet.absoluteFill} />
      {rarity && (
        <PopIn initialScale={1} style={StyleSheet.absoluteFill}>
          <LinearGradient colors={celebrationGradients[rarity]} style={StyleSheet.absoluteFill} />
        </PopIn>
      )}
      <Rays />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
