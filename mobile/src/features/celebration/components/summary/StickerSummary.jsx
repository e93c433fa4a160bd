import { StyleSheet, View } from 'react-native';

import { STICKERS } from '../../../../catalog/rewards';
import { AppText } from '../../../../components/shared/AppText';
import { RarityTag } from '../../../../components/shared/RarityTag';
import { StickerArt } from '../../../../components/shared/StickerArt';
import { StickerFrame } from '../../../../components/shared/StickerFrame';
import { Touchable } from '../../../../components/shared/Touchable';
import { RARITY_NAMES } from '../../../../domain/rewardText';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { colors, radii, shadows, spacing } from '../../../../theme';

export function StickerSummary({ step: { sticker, count }, ownedStickerCount, onPress }) {
  const { isCompact } = useLayoutSize();
  const { name, rarity } = sticker;
  const size = isCompact ? 66 : 88;
  const detail =
    count === 1
      ? `New sticker! ${ownedStickerCount} of ${STICKERS.length}`
      : `Now you have ${count}!`;
  return (
    <Touchable
      aria-label={`${name}, ${RARITY_NAMES[rarity]}. ${detail}`}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <StickerFrame rarity={rarity} count={count} style={{ width: size, height: size }}>
        <StickerArt sticker={sticker} count={count} size={size * 0.76} />
      </StickerFrame>
      <View style={styles.details}>
        <RarityTag rarity={rarity} />
        <AppText variant={isCompact ? 'label' : 'heading'}>{name}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  compactCard: { paddingVertical: spacing.xs },
  details: { flex: 1, alignItems: 'flex-start' },
});
