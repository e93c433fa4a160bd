import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Icon } from '../../../../components/shared/Icon';
import { Row } from '../../../../components/shared/Row';
import { Touchable } from '../../../../components/shared/Touchable';
import { UnlockableThumbnail } from '../../../../components/shared/UnlockableTile';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { colors, radii, spacing } from '../../../../theme';

const THUMBNAIL_WIDTH_FRACTION = 0.095;

/** Reopens the unlocks, for a child whose hands were wet when they first appeared. */
export function UnlockSummary({ level, items, onPress }) {
  const thumbnailSize = useLayoutSize().contentWidth * THUMBNAIL_WIDTH_FRACTION;
  return (
    <Touchable
      aria-label={`Level ${level}! Try on ${items.length} new things`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap={0}>
        <AppText variant="label" style={styles.level}>
          Level {level}!
        </AppText>
        <AppText variant="labelSmall" color={colors.primary}>
          Try on {items.length} new things
        </AppText>
        <Icon name="chevron-right" size={20} />
      </Row>
      <Row gap={0} style={styles.thumbnails}>
        {items.map((item) => (
          <UnlockableThumbnail key={item.id} item={item} size={thumbnailSize} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  level: { flex: 1 },
  thumbnails: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
