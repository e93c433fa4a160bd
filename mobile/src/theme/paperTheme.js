import { configureFonts, MD3LightTheme } from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './typography';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.body, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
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
