import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';

const TONES = {
  primary: { color: colors.primary, backgroundColor: colors.primaryTint },
  mint: { color: colors.mintDark, backgroundColor: colors.mintTint },
  gold: { color: colors.goldDark, backgroundColor: colors.goldTint },
  pink: { color: colors.pinkDark, backgroundColor: colors.pinkTint },
  sky: { color: colors.skyDark, backgroundColor: colors.skyTint },
  danger: { color: colors.danger, backgroundColor: colors.dangerTint },
};

/** A decorative glyph on a tinted square. `tone` is a key of TONES. */
export function IconTile({ icon, tone = 'primary' }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.sm,
    borderRadius: radii.small,
  },
});
