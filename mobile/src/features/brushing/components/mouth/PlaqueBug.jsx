import { Animated, StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { interpolateWave, useLoopProgress, useSpringValue } from '../../../../hooks/useAnimation';
import { colors, mouthColors } from '../../../../theme';
import { getSquareStyle } from './mouthGeometry';
import { SparkleBurst } from './SparkleBurst';

const BUG_SIZE = 42;
const INACTIVE_SCALE = 0.66;
const WIGGLE_PERIOD_MS = 760;
// Each bug's period differs a little, so that they do not move in unison.
const PERIOD_STEP_MS = 37;

function BugShape({ color, isWorried }) {
  const line = { fill: 'none', strokeLinecap: 'round', strokeWidth: 2 };
  return (
    <Svg viewBox="0 0 40 40" width="100%" height="100%">
      <Path
        d="M14 11 11 4M26 11 29 4M9 29 4 33M31 29 36 33"
        stroke={color}
        {...line}
        strokeWidth={3}
      />
      <Circle cx={11} cy={4} r={3} fill={color} />
      <Circle cx={29} cy={4} r={3} fill={color} />
      <Path
        d="M5 23C5 4 35 4 35 23 35 34 29 37 26 34 23 38 17 38 14 34 11 37 5 34 5 23Z"
        fill={color}
      />
      {[14.5, 25.5].map((eyeX) => (
        <Circle
          key={eyeX}
          cx={eyeX}
          cy={19}
          r={3.6}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2.6}
        />
      ))}
      {isWorried ? (
        <Circle cx={20} cy={29} r={2.8} fill={colors.text} />
      ) : (
        <Path d="M15 27Q20 32 25 27" stroke={colors.text} {...line} />
      )}
    </Svg>
  );
}

/** A bug grows and wiggles while its quadrant `isActive`, then vanishes in sparkles. */
export function PlaqueBug({ bugIndex, point, scale, isActive, isCleared }) {
  const visibleScale = isActive ? 1 : INACTIVE_SCALE;
  const bugScale = useSpringValue(isCleared ? 0 : visibleScale);
  const wiggleProgress = useLoopProgress(
    WIGGLE_PERIOD_MS + bugIndex * PERIOD_STEP_MS,
    isActive && !isCleared,
  );
  const bugStyle = {
    opacity: bugScale.interpolate({
      inputRange: [0.2, 0.5],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
    transform: [
      { scale: bugScale },
      { translateY: interpolateWave(wiggleProgress, 0, -4 * scale) },
    ],
  };

  return (
    <View style={getSquareStyle(point, BUG_SIZE, scale)}>
      <Animated.View style={[StyleSheet.absoluteFill, bugStyle]}>
        <BugShape
          color={mouthColors.bugs[bugIndex % mouthColors.bugs.length]}
          isWorried={isActive}
        />
      </Animated.View>
      {isCleared && <SparkleBurst size={BUG_SIZE * scale} />}
    </View>
  );
}
