import { Image, StyleSheet } from 'react-native';

import { getImageSource } from '../../catalog/assets';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** A bundled image. Without `description`, screen readers skip it. */
export function Illustration({
  imageKey,
  size,
  width = size,
  height = size,
  description,
  style,
  ...imageProps
}) {
  return (
    <Image
      source={getImageSource(imageKey)}
      resizeMode="contain"
      fadeDuration={0}
      accessible={Boolean(description)}
      aria-label={description}
      accessibilityIgnoresInvertColors
      style={[{ width, height }, style]}
      {...imageProps}
    />
  );
}

/** An Illustration beside text, whose `size` grows with that text on a tablet. */
export function InlineIllustration({ size, ...illustrationProps }) {
  return <Illustration size={size * useLayoutSize().scale} {...illustrationProps} />;
}

/** An Illustration that fills its parent and is cropped to it. */
export function CoverIllustration(props) {
  return (
    <Illustration
      width="100%"
      height="100%"
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
