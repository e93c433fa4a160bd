import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '../../theme';

const RING = { cx: 50, cy: 50, r: 40, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A decorative arc of `fraction` of a circle, which fills its square parent. */
export function ProgressRing({ fraction }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.mint}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          transform="rotate(-90 50 50)"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
