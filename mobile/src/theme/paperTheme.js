import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './typography';

// DefaultTheme is MD3LightTheme. Paper's Babel plugin cannot rewrite that name, and would bundle
// every component.
export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.body, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    secondaryContainer: colors.primaryTint,
    background: colors.background,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
