import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Illustration, InlineIllustration } from './Illustration';
import { Touchable } from './Touchable';

export function UnlockableThumbnail({ item, size }) {
  const imageKeysByKind = {
    avatar: `avatars/${item.id}/portrait`,
    background: `backgrounds/${item.id}`,
    cosmetic: `cosmetics/${item.id}-icon`,
  };
  return (
    <Illustration
      imageKey={imageKeysByKind[item.kind]}
      size={size}
      resizeMode="cover"
      resizeMethod="resize"
      style={styles.thumbnail}
    />
  );
}

/** A radio button with `renderPicture(size)` above an optional `caption`. */
export function OutfitTile({
  caption,
  isSelected,
  isLocked = false,
  renderPicture,
  ...touchableProps
}) {
  const { isTablet } = useLayoutSize();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, isLocked && styles.lockedTile]}
      {...touchableProps}
    >
      <View style={isLocked && styles.lockedPicture}>{renderPicture(isTablet ? 104 : 60)}</View>
      {caption && (
        <AppText variant="tileName" align="center" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <View style={styles.marker}>
        {isSelected && <CheckMark size={24} />}
        {isLocked && <InlineIllustration imageKey="icons/lock" size={26} />}
      </View>
    </Touchable>
  );
}

/** An OutfitTile for an entry of UNLOCKABLES. A locked one shows its level instead of its name. */
export function UnlockableTile({ item, isLocked, ...tileProps }) {
  const name = item.kind === 'avatar' ? `${item.name} the ${item.id}` : item.name;
  return (
    <OutfitTile
      aria-label={isLocked ? `${name}, unlocks at level ${item.unlockLevel}` : name}
      caption={isLocked ? `Level ${item.unlockLevel}` : item.name}
      isLocked={isLocked}
      renderPicture={(size) => <UnlockableThumbnail item={item} size={size} />}
      {...tileProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.parentCard,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.mint, backgroundColor: colors.mintTint },
  lockedTile: { borderColor: colors.lockedTint, backgroundColor: colors.lockedTint },
  lockedPicture: { opacity: 0.45 },
  caption: { marginVertical: 'auto' },
  marker: { position: 'absolute', top: -6, right: -6 },
});
