import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { CoverIllustration } from './Illustration';
import { Touchable } from './Touchable';

const RING_WIDTH = 4;

/**
 * One illustrated option of a radio group. `tag` sits on the picture. `action` is a separate
 * control at the top right, outside the radio so that screen readers reach it.
 */
export function CoverCard({
  imageKey,
  aspectRatio = 4 / 3,
  title,
  subtitle,
  label = `${title}, ${subtitle}`,
  tag,
  action,
  isSelected,
  onSelect,
}) {
  return (
    <View style={styles.container}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={[styles.clip, isSelected && styles.selectedClip]}>
          <View style={[styles.picture, { aspectRatio }]}>
            <CoverIllustration imageKey={imageKey} resizeMethod="resize" />
            {tag && <View style={styles.tag}>{tag}</View>}
            {isSelected && (
              <View style={styles.checkMark}>
                <CheckMark />
              </View>
            )}
          </View>
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="small" color={isSelected ? colors.text : colors.textSecondary}>
              {subtitle}
            </AppText>
          </View>
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    padding: RING_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selectedCard: { backgroundColor: colors.mint },
  clip: {
    flexGrow: 1,
    borderRadius: radii.card - RING_WIDTH,
    overflow: 'hidden',
  },
  selectedClip: { backgroundColor: colors.mintLight },
  picture: { width: '100%' },
  text: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  checkMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { position: 'absolute', top: 0, right: 0 },
});
