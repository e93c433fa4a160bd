import { StyleSheet } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { EASE_IN, EASE_OUT, useKeyframes } from '../../../hooks/useKeyframes';
import { Glow } from './effects/Glow';
import { MotionView } from './effects/MotionView';

const JUMP_STARTS_MS = [150, 800, 1450];
const JUMPS_END_MS = 2100;

/** The dressed companion, which jumps three times. It waves instead after an unfinished session. */
export function CheeringCompanion({ child, size, isCompleted = true }) {
  const interpolateKeyframes = useKeyframes(JUMPS_END_MS);
  const jumpHeight = size * (isCompleted ? 0.1 : 0.02);
  const translateY = interpolateKeyframes(
    ...JUMP_STARTS_MS.flatMap((startMs) => [
      [startMs, 0],
      [startMs + 250, -jumpHeight, EASE_OUT],
      [startMs + 460, 0, EASE_IN],
    ]),
  );
  const scaleY = interpolateKeyframes(
    [0, 1],
    ...JUMP_STARTS_MS.flatMap((startMs) => [
      [startMs, 0.93],
      [startMs + 150, 1.04],
      [startMs + 460, 1],
    ]),
  );
  return (
    <MotionView transform={[{ translateY }, { scaleY }]} style={styles.companion}>
      {/* Separates a purple animal from the purple backdrop. */}
      <Glow scale={1.3} opacity={0.6} />
      <ChildAvatar
        child={child}
        size={size}
        pose={isCompleted ? 'cheer' : 'wave'}
        face={isCompleted ? 'joy' : 'happy'}
      />
    </MotionView>
  );
}

const styles = StyleSheet.create({
  companion: { transformOrigin: 'bottom' },
});
