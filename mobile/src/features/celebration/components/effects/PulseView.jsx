import { EASE_OUT, useKeyframes } from '../../../../hooks/useKeyframes';
import { MotionView } from './MotionView';

const PULSE_MS = 130;

/** Grows to `peakScale` and back at each of `startsMs`, which are at least PULSE_MS apart. */
export function PulseView({ startsMs, peakScale, ...viewProps }) {
  const interpolateKeyframes = useKeyframes(startsMs.at(-1) + PULSE_MS);
  const scale = interpolateKeyframes(
    ...startsMs.flatMap((startMs) => [
      [startMs, 1],
      [startMs + 50, peakScale, EASE_OUT],
      [startMs + PULSE_MS, 1],
    ]),
  );
  return <MotionView transform={[{ scale }]} {...viewProps} />;
}
