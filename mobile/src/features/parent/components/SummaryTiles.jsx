import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { getLevelProgress } from '../../../domain/levels';
import { getDisplayedStreak } from '../../../domain/streak';
import { formatCount } from '../../../domain/text';
import { colors, radii, spacing } from '../../../theme';

function SummaryTile({ value, caption }) {
  return (
    <View accessible aria-label={`${value}, ${caption}`} style={styles.tile}>
      <AppText variant="heading" color={colors.textOnDark} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small" color={colors.textOnDark} align="center">
        {caption}
      </AppText>
    </View>
  );
}

export function SummaryTiles({ child, today }) {
  const progress = getLevelProgress(child.xp);
  return (
    <View style={styles.tiles}>
      <SummaryTile
        value={formatCount(getDisplayedStreak(child, today), 'day')}
        caption="Current streak"
      />
      <SummaryTile value={formatCount(child.bestStreak, 'day')} caption="Best streak" />
      <SummaryTile
        value={`Level ${child.level}`}
        caption={progress ? `${child.xp}/${progress.nextLevelXp} XP` : 'Top level'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.parentCard,
    backgroundColor: colors.glassDark,
  },
});
