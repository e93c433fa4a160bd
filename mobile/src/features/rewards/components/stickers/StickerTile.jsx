import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { RarityGems } from '../../../../components/shared/RarityTag';
import { StickerArt } from '../../../../components/shared/StickerArt';
import { StickerFrame } from '../../../../components/shared/StickerFrame';
import { Tag } from '../../../../components/shared/Tag';
import { Touchable } from '../../../../components/shared/Touchable';
import { RARITY_NAMES } from '../../../../domain/rewardText';
import { getEdgeId } from '../../../../domain/stickerAlbum';
import { colors, rarityColors, spacing } from '../../../../theme';

function describeSticker({ name, rarity }, owned) {
  if (!owned) {
    return `${RARITY_NAMES[rarity]} sticker, not found yet`;
  }
  const edgeId = getEdgeId(owned.count);
  return [
    name,
    RARITY_NAMES[rarity],
    `you have ${owned.count}`,
    edgeId && `${edgeId} edge`,
    owned.isNew && 'new',
  ]
    .filter(Boolean)
    .join(', ');
}

/** `owned` is undefined for a sticker that the child lacks. */
export function StickerTile({
  sticker,
  owned,
  layout: { artSize, tileWidth, tileHeight },
  onPress,
}) {
  const { name, rarity } = sticker;
  const count = owned?.count ?? 0;
  return (
    <Touchable aria-label={describeSticker(sticker, owned)} onPress={onPress}>
      <StickerFrame rarity={rarity} count={count} style={{ width: tileWidth, height: tileHeight }}>
        <StickerArt sticker={sticker} count={count} size={artSize} />
        <AppText
          variant="tileName"
          color={owned ? colors.text : colors.textSecondary}
          align="center"
          style={styles.name}
        >
          {owned ? name : '?'}
        </AppText>
        <RarityGems rarity={rarity} color={rarityColors[rarity].text} />
      </StickerFrame>
      {owned?.isNew && (
        <Tag label="New" backgroundColor={colors.pink} style={[styles.mark, styles.newMark]} />
      )}
      {count > 1 && (
        <Tag
          label={`×${count}`}
          color={colors.textOnDark}
          backgroundColor={colors.text}
          style={[styles.mark, styles.countMark]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { marginVertical: 2, paddingHorizontal: 1 },
  mark: { position: 'absolute', top: -6, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  newMark: { left: -spacing.xs, transform: [{ rotate: '-8deg' }] },
  countMark: { right: -spacing.xs },
});
