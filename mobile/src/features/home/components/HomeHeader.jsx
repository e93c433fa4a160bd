import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { CounterPill, StarCounter } from '../../../components/shared/CounterPill';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { getDisplayedStreak } from '../../../domain/streak';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export function HomeHeader({ child, today, onSwitchChild }) {
  const streak = getDisplayedStreak(child, today);
  return (
    <Row>
      <Touchable
        aria-label={`Switch child, now ${child.name}`}
        onPress={onSwitchChild}
        style={styles.profile}
      >
        <AvatarPortrait avatarId={child.avatarId} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {child.name}
        </AppText>
      </Touchable>
      <CounterPill imageKey="icons/flame" count={streak} label={`${streak} day streak`} />
      <StarCounter starCount={child.stars} />
    </Row>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.childTarget,
    marginRight: 'auto',
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  name: { flexShrink: 1 },
});
