import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { colors, maxFontScales, textVariants } from '../../theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';

export const MaxFontScaleContext = createContext(maxFontScales.child);

/** `variant` is a key of textVariants. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const { scale } = useLayoutSize();
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const font = { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[font, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
