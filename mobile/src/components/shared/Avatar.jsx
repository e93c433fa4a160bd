import { Animated, StyleSheet, View } from 'react-native';

import { AVATAR_ANCHORS, getCosmetic } from '../../catalog/unlockables';
import { interpolateWave, useLoopProgress } from '../../hooks/useAnimation';
import { CoverIllustration, Illustration } from './Illustration';

const IDLE_PERIOD_MS = 3800;
const STROKE_PERIOD_MS = 420;
const CLOSED_EYE_FACES = { happy: 'blink', calm: 'asleep', sleepy: 'asleep' };
const BLINK_INPUTS = [0, 0.92, 0.921, 0.96, 0.961, 1];

function AnimatedLayer({ imageKey, style }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <CoverIllustration imageKey={imageKey} />
    </Animated.View>
  );
}

/** The first layer stays mounted when `face` changes, because a remounted image starts blank. */
function Face({ avatarId, face, idleProgress, isAnimated }) {
  const closedEyeFace = isAnimated && CLOSED_EYE_FACES[face];
  const blinkOpacity = closedEyeFace ? 0 : 1;
  const interpolateOpacity = (outputRange) =>
    idleProgress.interpolate({ inputRange: BLINK_INPUTS, outputRange });
  return (
    <>
      <AnimatedLayer
        imageKey={`avatars/${avatarId}/face-${face}`}
        style={{ opacity: interpolateOpacity([1, 1, blinkOpacity, blinkOpacity, 1, 1]) }}
      />
      {closedEyeFace && (
        <AnimatedLayer
          imageKey={`avatars/${avatarId}/face-${closedEyeFace}`}
          style={{ opacity: interpolateOpacity([0, 0, 1, 1, 0, 0]) }}
        />
      )}
    </>
  );
}

function CosmeticLayer({ avatarId, cosmeticIds, slot, size }) {
  const cosmeticId = cosmeticIds.find((id) => getCosmetic(id).slot === slot);
  if (!cosmeticId) {
    return null;
  }
  const { left, top, width, height } = AVATAR_ANCHORS[avatarId][slot];
  return (
    <Illustration
      imageKey={`cosmetics/${cosmeticId}`}
      width={width * size}
      height={height * size}
      resizeMode="stretch"
      style={[styles.cosmetic, { left: left * size, top: top * size }]}
    />
  );
}

/**
 * A dressed animal in a square of `size`. When `isAnimated`, it breathes, blinks and brushes.
 * `pose`: stand, wave, cheer, hold, brush or rest.
 * `face`: happy, joy, calm, sleepy, asleep, yawn, grin, surprised or chew.
 */
export function Avatar({
  avatarId,
  cosmeticIds = [],
  pose = 'stand',
  face = 'happy',
  size,
  isAnimated = true,
}) {
  const isBrushing = pose === 'brush';
  const idleProgress = useLoopProgress(IDLE_PERIOD_MS, isAnimated);
  const strokeProgress = useLoopProgress(STROKE_PERIOD_MS, isAnimated && isBrushing);
  const breathStyle = { transform: [{ scaleY: interpolateWave(idleProgress, 1, 1.025) }] };
  const strokeStyle = {
    transform: [{ translateX: interpolateWave(strokeProgress, -size * 0.01, size * 0.01) }],
  };
  const outfit = { avatarId, cosmeticIds, size };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.body, breathStyle]}>
        <CoverIllustration imageKey={`avatars/${avatarId}/body-${pose}`} />
        <CosmeticLayer slot="neck" {...outfit} />
        <Face avatarId={avatarId} face={face} idleProgress={idleProgress} isAnimated={isAnimated} />
        <CosmeticLayer slot="glasses" {...outfit} />
        <CosmeticLayer slot="hat" {...outfit} />
        {isBrushing && (
          <AnimatedLayer imageKey={`avatars/${avatarId}/arm-brush`} style={strokeStyle} />
        )}
      </Animated.View>
    </View>
  );
}

/** The Avatar of `child`, in the equipped outfit. */
export function ChildAvatar({ child, ...avatarProps }) {
  return (
    <Avatar avatarId={child.avatarId} cosmeticIds={child.equippedCosmeticIds} {...avatarProps} />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, transformOrigin: 'bottom' },
  cosmetic: { position: 'absolute' },
});
