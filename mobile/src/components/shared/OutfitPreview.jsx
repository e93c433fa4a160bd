import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatar, getBackground, getCosmetic } from '../../catalog/unlockables';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTimeout } from '../../hooks/useTimeout';
import { colors, radii } from '../../theme';
import { ChildAvatar } from './Avatar';
import { Illustration } from './Illustration';
import { PopIn } from './PopIn';

const CHEER_MS = 1100;
const BACKGROUND_ASPECT_RATIO = 1200 / 1500;
// The part of a background's height above the preview's bottom edge. Its ground starts at 0.67.
const VISIBLE_BACKGROUND_FRACTION = 0.8;

function describeOutfit({ avatarId, equippedCosmeticIds, backgroundId }) {
  return [getAvatar(avatarId), ...equippedCosmeticIds.map(getCosmetic), getBackground(backgroundId)]
    .map(({ name }) => name)
    .join(', ');
}

function CheeringAvatar({ child, size }) {
  const [isCheering, setIsCheering] = useState(true);
  useTimeout(() => setIsCheering(false), CHEER_MS);
  return (
    <ChildAvatar
      child={child}
      size={size}
      pose={isCheering ? 'cheer' : 'stand'}
      face={isCheering ? 'joy' : 'happy'}
      isAnimated={useIsFocused()}
    />
  );
}

/** The dressed companion on its background. It cheers at each change. `style` sets the size. */
export function OutfitPreview({ child, style }) {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const description = describeOutfit(child);
  const imageHeight = Math.max(
    width / BACKGROUND_ASPECT_RATIO,
    height / VISIBLE_BACKGROUND_FRACTION,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Your buddy: ${description}`}
      onLayout={handleLayout}
      style={[styles.preview, style]}
    >
      <Illustration
        imageKey={`backgrounds/${child.backgroundId}`}
        width="100%"
        height={imageHeight}
        resizeMode="cover"
        style={[styles.background, { top: height - imageHeight * VISIBLE_BACKGROUND_FRACTION }]}
      />
      <PopIn key={description} initialScale={0.85} style={styles.avatar}>
        <CheeringAvatar child={child} size={Math.min(width, height * 0.97)} />
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, backgroundColor: colors.skyTint, overflow: 'hidden' },
  background: { position: 'absolute' },
  avatar: { position: 'absolute', top: 0, alignSelf: 'center', transformOrigin: 'bottom' },
});
