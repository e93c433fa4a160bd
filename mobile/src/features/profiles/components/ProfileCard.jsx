import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { ChildAvatar } from '../../../components/shared/Avatar';
import {
  CoverIllustration,
  Illustration,
  InlineIllustration,
} from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { SlotTicks } from '../../../components/shared/SlotTicks';
import { Touchable } from '../../../components/shared/Touchable';
import { listCompletedSlots } from '../../../domain/session';
import { getDisplayedStreak } from '../../../domain/streak';
import { selectToday } from '../../../store/slices/clockSlice';
import { colors, radii, shadows, spacing } from '../../../theme';

export function ProfileCard({ record: { child, recentSessions }, layout, onPress }) {
  const layoutStyles = layout.isHorizontal ? horizontalStyles : verticalStyles;
  const today = useSelector(selectToday);
  const isFocused = useIsFocused();
  const streakText = `${getDisplayedStreak(child, today)} day streak`;
  const completedSlots = listCompletedSlots(recentSessions, today);
  return (
    <Touchable
      aria-label={`${child.name}, ${streakText}`}
      accessibilityHint={`Brushed today: ${[...new Set(completedSlots)].join(' and ') || 'not yet'}`}
      onPress={onPress}
      style={[styles.card, layoutStyles.card]}
    >
      <View style={styles.picture}>
        <CoverIllustration imageKey={`backgrounds/${child.backgroundId}`} resizeMethod="resize" />
        <ChildAvatar child={child} size={layout.pictureSize} isAnimated={isFocused} />
      </View>
      <View style={layoutStyles.details}>
        <AppText variant="heading" numberOfLines={2} style={layoutStyles.name}>
          {child.name}
        </AppText>
        <Row gap={spacing.xs}>
          <InlineIllustration imageKey="icons/flame" size={20} />
          <AppText variant="small" color={colors.textSecondary}>
            {streakText}
          </AppText>
        </Row>
        <View aria-hidden>
          <SlotTicks completedSlots={completedSlots} hasLabels={false} />
        </View>
      </View>
    </Touchable>
  );
}

export function UnreadableProfileCard({ layout, onPress }) {
  const layoutStyles = layout.isHorizontal ? horizontalStyles : verticalStyles;
  return (
    <Touchable
      aria-label="This profile didn’t open. Ask a grown-up"
      onPress={onPress}
      style={[styles.card, layoutStyles.card]}
    >
      <Illustration imageKey="spots/recovery" size={layout.pictureSize} />
      <View style={layoutStyles.details}>
        <AppText variant="heading">Didn’t open</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          Ask a grown-up
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  picture: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card - spacing.xs,
    overflow: 'hidden',
  },
});

const horizontalStyles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.ms },
  details: { flex: 1, gap: spacing.xs },
  name: { textAlign: 'left' },
});

const verticalStyles = StyleSheet.create({
  card: { paddingBottom: spacing.ms, gap: spacing.sm },
  details: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  name: { marginVertical: 'auto', textAlign: 'center' },
});
