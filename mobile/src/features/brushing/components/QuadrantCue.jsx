import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Icon } from '../../../components/shared/Icon';
import { PopIn } from '../../../components/shared/PopIn';
import {
  BUGS_PER_QUADRANT,
  getQuadrantIndex,
  getTargetBugIndex,
  QUADRANT_IDS,
} from '../../../domain/quadrants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const CUES = {
  'upper-left': { name: 'Top left', icon: 'arrow-top-left-thick' },
  'upper-right': { name: 'Top right', icon: 'arrow-top-right-thick' },
  'lower-left': { name: 'Bottom left', icon: 'arrow-bottom-left-thick' },
  'lower-right': { name: 'Bottom right', icon: 'arrow-bottom-right-thick' },
};
// One tooth surface per plaque bug.
const SURFACE_HINTS = ['Little circles, outside', 'Now the inside', 'Now where you chew'];

export function QuadrantCue() {
  const { name, icon } = CUES[QUADRANT_IDS[useTimerValue(getQuadrantIndex)]];
  const surfaceHint = SURFACE_HINTS[useTimerValue(getTargetBugIndex) % BUGS_PER_QUADRANT];
  const { isTablet } = useLayoutSize();
  useAnnouncement(name);

  return (
    <PopIn key={name} initialScale={0.85} style={styles.cue}>
      <Icon name={icon} size={isTablet ? 48 : 36} color={colors.mintDark} />
      <View style={styles.text}>
        <AppText variant={isTablet ? 'title' : 'heading'}>{name}</AppText>
        <AppText
          variant={isTablet ? 'body' : 'small'}
          color={colors.textSecondary}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {surfaceHint}
        </AppText>
      </View>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  cue: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.parentCard,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  text: { flex: 1 },
});
