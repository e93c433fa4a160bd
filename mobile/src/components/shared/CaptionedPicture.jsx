import { StyleSheet, View } from 'react-native';

import { useCaptionVariant } from '../../hooks/useCaptionVariant';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, spacing, textVariants } from '../../theme';

/**
 * A mode's panel: `children` as the picture, above `caption`. A caption longer than `lineCount`
 * grows over the picture, so that the picture never changes size.
 */
export function CaptionedPicture({ caption, lineCount = 2, children }) {
  const lineHeight = textVariants[useCaptionVariant()].lineHeight * useLayoutSize().scale;
  const captionHeight = lineHeight * lineCount + 2 * spacing.ms;
  return (
    <View style={styles.fill}>
      <View style={[styles.fill, { marginBottom: captionHeight }]}>{children}</View>
      <View style={[styles.caption, { minHeight: captionHeight }]}>{caption}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    backgroundColor: colors.caption,
  },
});
