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
  isHorizontal = false,
  title,
  subtitle,
  label = `${title}, ${subtitle}`,
  tag,
  action,
  isSelected,
  onSelect,
}) {
  const layout = isHorizontal ? horizontalLayout : verticalLayout;
  return (
    <View style={styles.container}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={[styles.clip, layout.direction]}>
          <View style={[layout.picture, { aspectRatio }]}>
            <CoverIllustration imageKey={imageKey} resizeMethod="resize" />
            {tag && <View style={styles.tag}>{tag}</View>}
            {isSelected && (
              <View style={styles.checkMark}>
                <CheckMark />
              </View>
            )}
          </View>
          <View style={layout.text}>
            <AppText variant={isHorizontal ? 'heading' : 'label'}>{title}</AppText>
            <AppText variant="small" color={colors.textSecondary}>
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
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  checkMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});

const verticalLayout = StyleSheet.create({
  direction: { flexDirection: 'column' },
  picture: { width: '100%' },
  text: { paddingHorizontal: spacing.ms, paddingVertical: spacing.sm },
});

const horizontalLayout = StyleSheet.create({
  direction: { flexDirection: 'row' },
  picture: { width: '47%' },
  text: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
