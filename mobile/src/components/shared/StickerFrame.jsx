import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getEdgeId } from '../../domain/stickerAlbum';
import { colors, radii, rarityColors, shadows, stickerEdgeGradients } from '../../theme';

/** A card with the border of `rarity`, inside a silver or gold edge when `count` has earned one. */
export function StickerFrame({ rarity, count, edgeWidth = 6, style, children }) {
  const { main, tint } = rarityColors[rarity];
  const edgeId = getEdgeId(count);
  const colorStyle = { borderColor: main, backgroundColor: tint };
  if (edgeId === null) {
    return (
      <View style={[styles.card, colorStyle, count === 0 && styles.missingCard, style]}>
        {children}
      </View>
    );
  }
  return (
    <LinearGradient
      colors={stickerEdgeGradients[edgeId]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.edge, { padding: edgeWidth }, style]}
    >
      <View
        style={[
          styles.card,
          colorStyle,
          styles.innerCard,
          { borderRadius: radii.card - edgeWidth },
        ]}
      >
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 3,
  },
  missingCard: { borderWidth: 2, borderStyle: 'dashed', backgroundColor: colors.lockedTint },
  edge: { borderRadius: radii.card, ...shadows.card },
  innerCard: { flex: 1, borderWidth: 1.5 },
});
