import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lays out its children in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ columnCount, gap = spacing.ms, style, children, ...viewProps }) {
  // Rounded down, because columns that total a fraction over 100% would wrap early.
  const cellStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }, style]} {...viewProps}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
