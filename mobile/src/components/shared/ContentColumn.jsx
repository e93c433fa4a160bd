import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';

/** Pads its children from the screen's sides, and centers them at a readable width on a tablet. */
export function ContentColumn({ style, ...viewProps }) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
