import { StyleSheet, View } from 'react-native';

import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { convertToAngle, EASE_IN, EASE_OUT, useKeyframes } from '../../../hooks/useKeyframes';
import { ConfettiBurst } from './effects/ConfettiBurst';
import { MotionView } from './effects/MotionView';
import { SlotStar } from './StarArc';

const FALL_MS = 260;
const FLIGHT_MS = 520;

function FlyingStar({ slot, arrivalMs, target }) {
  const interpolateKeyframes = useKeyframes(arrivalMs + 60);
  const startMs = arrivalMs - FLIGHT_MS;
  return (
    <MotionView
      style={StyleSheet.absoluteFill}
      opacity={interpolateKeyframes(
        [startMs, 0],
        [startMs + 80, 1],
        [arrivalMs, 1],
        [arrivalMs + 60, 0],
      )}
      transform={[
        // Different easings on the two axes curve the path.
        {
          translateX: interpolateKeyframes(
            [startMs, 0],
            [arrivalMs, target.x - slot.centerX, EASE_IN],
          ),
        },
        { translateY: interpolateKeyframes([startMs, 0], [arrivalMs, target.y - slot.centerY]) },
        { scale: interpolateKeyframes([startMs, 0.9], [arrivalMs, 0.25]) },
        { rotate: convertToAngle(interpolateKeyframes([startMs, 0], [arrivalMs, -216])) },
      ]}
    >
      <SlotStar slot={slot} imageKey="icons/star" />
    </MotionView>
  );
}

/** Lands in `slot` at `landingMs`. A copy reaches `target`, in the arc's coordinates, at `arrivalMs`. */
export function EarnedStar({ slot, landingMs, arrivalMs, target }) {
  const startMs = landingMs - FALL_MS;
  const endMs = landingMs + 300;
  const interpolateKeyframes = useKeyframes(endMs);
  const isMotionReduced = useReduceMotion();
  const scale = interpolateKeyframes(
    [startMs, 2.8],
    [landingMs, 0.82, EASE_IN],
    [landingMs + 140, 1.12, EASE_OUT],
    [endMs, 1],
  );
  const rotate = convertToAngle(interpolateKeyframes([startMs, -50], [landingMs, 0]));
  return (
    <View style={slot.style}>
      <ConfettiBurst radius={slot.size * 0.9} particleCount={10} startMs={landingMs} />
      <MotionView
        opacity={interpolateKeyframes([startMs, 0], [landingMs - 60, 1])}
        transform={[{ scale }, { rotate }]}
      >
        <SlotStar slot={slot} />
      </MotionView>
      {!isMotionReduced && <FlyingStar slot={slot} arrivalMs={arrivalMs} target={target} />}
    </View>
  );
}
