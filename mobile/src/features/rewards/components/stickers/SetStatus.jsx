import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { colors, gradients, radii, spacing } from '../../../../theme';
import { TILE_GAP } from '../../hooks/useAlbumLayout';

const INCOMPLETE_GRADIENT = [colors.lockedTint, colors.lockedTint];

/** A set's trophy, which is a silhouette until the set is complete. */
export function SetStatus({ progress: { value, target, isComplete }, layout }) {
  const sizeStyle = { width: 2 * layout.tileWidth + TILE_GAP, height: layout.tileHeight };
  return (
    <LinearGradient
      colors={isComplete ? gradients.button : INCOMPLETE_GRADIENT}
      style={[styles.card, sizeStyle]}
    >
      <Illustration
        imageKey="icons/trophy"
        size={layout.artSize}
        tintColor={isComplete ? undefined : colors.silhouette}
      />
      <AppText
        variant="label"
        color={isComplete ? colors.textOnDark : colors.textSecondary}
        style={styles.label}
      >
        {isComplete ? 'Set complete!' : `${target - value} more for the trophy`}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
