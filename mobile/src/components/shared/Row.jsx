import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export function Row({ gap = spacing.sm, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
