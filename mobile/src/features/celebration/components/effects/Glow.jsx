import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { colors } from '../../../../theme';

/** A soft light, centered in its square parent and `scale` times as large. */
export function Glow({ scale, opacity }) {
  return (
    <View style={[styles.glow, { opacity, transform: [{ scale }] }]}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={colors.goldTint} />
            <Stop offset={0.4} stopColor={colors.goldTint} stopOpacity={0.7} />
            <Stop offset={0.75} stopColor={colors.goldTint} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.goldTint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill="url(#glow)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
