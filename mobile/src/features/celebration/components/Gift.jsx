import { StyleSheet } from 'react-native';

import { CoverIllustration } from '../../../components/shared/Illustration';
import { listStartsMs } from '../../../domain/celebrationTiming';
import { convertToAngle, EASE_IN, EASE_OUT, useKeyframes } from '../../../hooks/useKeyframes';
import { MotionView } from './effects/MotionView';

const ENTRANCE_MS = 200;
const SHAKE_INTERVAL_MS = 85;
const MAX_SHAKE_DEGREES = 12;
const SQUASH_MS = 140;
const OPENING_MS = 420;

/** Alternating tilts that grow until `endMs`. */
function listShakeKeyframes(endMs) {
  const shakeCount = Math.floor((endMs - ENTRANCE_MS) / SHAKE_INTERVAL_MS);
  const keyframes = listStartsMs(shakeCount, ENTRANCE_MS, SHAKE_INTERVAL_MS).map(
    (timeMs, index) => [timeMs, (-1) ** index * MAX_SHAKE_DEGREES * (timeMs / endMs)],
  );
  return [[0, 0], ...keyframes, [endMs, 0]];
}

/** A gift that shakes until `openMs`. Its lid then flies off and its box falls away. */
export function Gift({ rarity, size, openMs }) {
  const endMs = openMs + OPENING_MS;
  const squashMs = openMs - SQUASH_MS;
  const interpolateKeyframes = useKeyframes(endMs);
  const interpolateOpening = (endValue, easing) =>
    interpolateKeyframes([openMs, 0], [endMs, endValue, easing]);

  return (
    <MotionView
      style={[styles.gift, { width: size, height: size }]}
      opacity={interpolateKeyframes([0, 0], [ENTRANCE_MS, 1, EASE_OUT], [openMs, 1], [endMs, 0])}
      transform={[
        { scale: interpolateKeyframes([0, 0.3], [ENTRANCE_MS, 0.92, EASE_OUT], [squashMs, 1.08]) },
        { scaleY: interpolateKeyframes([squashMs, 1], [openMs, 0.8], [openMs + 100, 1, EASE_OUT]) },
        { rotate: convertToAngle(interpolateKeyframes(...listShakeKeyframes(squashMs))) },
      ]}
    >
      <MotionView
        style={StyleSheet.absoluteFill}
        transform={[{ translateY: interpolateOpening(size * 0.5, EASE_IN) }]}
      >
        <CoverIllustration imageKey={`icons/gift-${rarity}-box`} />
      </MotionView>
      <MotionView
        style={StyleSheet.absoluteFill}
        transform={[
          { translateX: interpolateOpening(size * 0.25) },
          { translateY: interpolateOpening(-size * 0.7, EASE_OUT) },
          { rotate: convertToAngle(interpolateOpening(40)) },
        ]}
      >
        <CoverIllustration imageKey={`icons/gift-${rarity}-lid`} />
      </MotionView>
    </MotionView>
  );
}

const styles = StyleSheet.create({
  gift: { position: 'absolute' },
});
