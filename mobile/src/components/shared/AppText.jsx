import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { colors, maxFontScales, textVariants } from '../../theme';

export const MaxFontScaleContext = createContext(maxFontScales.child);

/** `variant` is a key of textVariants. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textVariants[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
