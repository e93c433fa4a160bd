import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Touchable } from '../../../../components/shared/Touchable';
import { describeBadgeProgress, formatProgress } from '../../../../domain/rewardText';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { colors, radii, shadows, spacing } from '../../../../theme';
import { formatEarnedDate } from '../../formatEarnedDate';
import { BadgeArt } from './BadgeArt';
import { BadgeProgress } from './BadgeProgress';

/** `earned` is the child's BadgeEarned, or undefined. */
export function BadgeTile({ badge, earned, progress, onPress }) {
  const { isTablet } = useLayoutSize();
  const earnedDate = earned && formatEarnedDate(earned.earnedAt);
  const status = earned ? `earned ${earnedDate}` : describeBadgeProgress(badge.rule, progress);
  return (
    <Touchable
      aria-label={`${badge.name}, ${status}`}
      onPress={onPress}
      style={[styles.tile, earned && styles.earnedTile]}
    >
      <BadgeArt badge={badge} isEarned={Boolean(earned)} size={isTablet ? 140 : 88} />
      <AppText variant="tileName" align="center" style={styles.name}>
        {badge.name}
      </AppText>
      {earned ? (
        <AppText variant="small" color={colors.mintDark} align="center">
          {earnedDate}
        </AppText>
      ) : (
        <BadgeProgress progress={progress} label={formatProgress(progress)} barHeight={8} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.lockedTint,
  },
  earnedTile: { backgroundColor: colors.card, ...shadows.card },
  name: { marginVertical: 'auto' },
});
