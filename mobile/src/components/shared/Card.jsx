import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';

/** `variant` is 'child' or 'parent'; the parent area has smaller corners. */
export function Card({ variant = 'child', style, ...viewProps }) {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, padding: spacing.md, ...shadows.card },
  child: { borderRadius: radii.card },
  parent: { borderRadius: radii.parentCard },
});
