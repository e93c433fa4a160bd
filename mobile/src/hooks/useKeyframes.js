import { Easing } from 'react-native';

import { createRange } from '../domain/numbers';
import { useTimedProgress } from './useAnimation';

const SAMPLE_FRACTIONS = createRange(1, 8).map((sampleNumber) => sampleNumber / 8);
const EASE_IN_OUT = Easing.inOut(Easing.quad);
export const EASE_IN = Easing.in(Easing.quad);
export const EASE_OUT = Easing.out(Easing.cubic);

// The native driver interpolates linearly, so each eased segment is sampled.
function sampleKeyframes(keyframes) {
  const segmentSamples = keyframes
    .slice(1)
    .flatMap(([endMs, endValue, ease = EASE_IN_OUT], index) => {
      const [startMs, startValue] = keyframes[index];
      return SAMPLE_FRACTIONS.map((fraction) => [
        startMs + (endMs - startMs) * fraction,
        startValue + (endValue - startValue) * ease(fraction),
      ]);
    });
  return [keyframes[0], ...segmentSamples];
}

/**
 * Runs a timeline of `durationMs` from mount and returns `interpolateKeyframes(...keyframes)`.
 * A keyframe is `[timeMs, value, easing?]`; its easing applies to the segment that ends at it.
 */
export function useKeyframes(durationMs) {
  const progress = useTimedProgress(durationMs);
  return function interpolateKeyframes(...keyframes) {
    const samples = sampleKeyframes(keyframes);
    return progress.interpolate({
      inputRange: samples.map(([timeMs]) => timeMs / durationMs),
      outputRange: samples.map(([, value]) => value),
      extrapolate: 'clamp',
    });
  };
}

/** Converts an animated number of degrees to the angle that a rotation takes. */
export function convertToAngle(degrees) {
  return degrees.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
}
