import { StyleSheet, View } from 'react-native';

import { getStickerSet } from '../../../catalog/rewards';
import { AppText } from '../../../components/shared/AppText';
import { Row } from '../../../components/shared/Row';
import { StickerArt } from '../../../components/shared/StickerArt';
import { formatProgress } from '../../../domain/rewardText';
import { getOwnedCount, getSetProgress, listSetStickers } from '../../../domain/stickerAlbum';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors, radii, spacing } from '../../../theme';

/** One sticker set in a row, with silhouettes for the stickers that are not in `ownedStickers`. */
export function SetStrip({ setId, ownedStickers }) {
  const stickers = listSetStickers(setId);
  const rowWidth = useLayoutSize().contentWidth - 2 * (spacing.md + spacing.ms);
  return (
    <View style={styles.strip}>
      <Row style={styles.labels}>
        <AppText variant="label" color={colors.textOnDark}>
          {getStickerSet(setId).name}
        </AppText>
        <AppText variant="label" color={colors.textOnDark}>
          {formatProgress(getSetProgress(ownedStickers, setId))}
        </AppText>
      </Row>
      <Row gap={0}>
        {stickers.map((sticker) => (
          <StickerArt
            key={sticker.id}
            sticker={sticker}
            count={getOwnedCount(ownedStickers, sticker.id)}
            size={rowWidth / stickers.length}
            silhouetteColor={colors.glass}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.sm,
    marginTop: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.card,
    backgroundColor: colors.glassDark,
  },
  labels: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
