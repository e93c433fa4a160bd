import { StyleSheet, View } from 'react-native';

import { CoverIllustration, Illustration } from '../../../components/shared/Illustration';
import { PopIn } from '../../../components/shared/PopIn';
import { colors, radii, shadows } from '../../../theme';

// In drawing order. `offset` is a fraction of the cover's width.
const COVERS = [
  { imageKey: 'stories/lantern-walk/8', offset: -0.56, rotate: '-9deg', scale: 0.72 },
  { imageKey: 'stories/little-leap/7', offset: 0.56, rotate: '9deg', scale: 0.72 },
  { imageKey: 'stories/missing-berries/8', offset: 0, rotate: '0deg', scale: 1 },
];

export function CoverFan({ height }) {
  const width = (height * 4) / 3;
  return (
    <PopIn initialScale={0.85} style={[styles.fan, { width, height }]}>
      {COVERS.map(({ imageKey, offset, rotate, scale }) => (
        <View
          key={imageKey}
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { transform: [{ translateX: offset * width }, { rotate }, { scale }] },
          ]}
        >
          <CoverIllustration imageKey={imageKey} />
        </View>
      ))}
      <Illustration imageKey="icons/star-face" size={height * 0.36} style={styles.star} />
      <Illustration imageKey="icons/sparkle" size={height * 0.22} style={styles.sparkle} />
    </PopIn>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center' },
  cover: {
    borderRadius: radii.parentCard,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primaryLight,
    overflow: 'hidden',
    ...shadows.floating,
  },
  star: { position: 'absolute', top: '-5%', right: '-11%', transform: [{ rotate: '14deg' }] },
  sparkle: { position: 'absolute', bottom: '-6%', left: '-7%' },
});
