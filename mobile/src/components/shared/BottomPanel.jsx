import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { colors, radii, spacing } from '../../theme';
import { ContentColumn } from './ContentColumn';

/** The rounded sheet under a full-bleed picture. It overlaps the picture by its corner radius. */
export function BottomPanel({ hasTabBar = false, children }) {
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  return (
    <View style={[styles.panel, { paddingBottom: hasTabBar ? tabBarInset : bottomInset }]}>
      <ContentColumn style={styles.column}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  column: { flexShrink: 1, gap: spacing.ms },
});
