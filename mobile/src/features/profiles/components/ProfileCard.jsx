import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { ChildAvatar } from '../../../components/shared/Avatar';
import { Illustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { getDisplayedStreak } from '../../../domain/streak';
import { selectToday } from '../../../store/slices/clockSlice';
import { colors, radii, shadows, spacing } from '../../../theme';

const TINTS = [colors.skyTint, colors.goldTint, colors.mintTint, colors.pinkTint];

export function ProfileCard({ child, index, pictureSize, onPress }) {
  const streakText = `${getDisplayedStreak(child, useSelector(selectToday))} day streak`;
  const isFocused = useIsFocused();
  return (
    <Touchable aria-label={`${child.name}, ${streakText}`} onPress={onPress} style={styles.card}>
      <View
        style={[
          styles.picture,
          { height: pictureSize, backgroundColor: TINTS[index % TINTS.length] },
        ]}
      >
        <ChildAvatar child={child} size={pictureSize * 0.96} isAnimated={isFocused} />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" align="center" numberOfLines={2}>
          {child.name}
        </AppText>
        <Row gap={spacing.xs} style={styles.streak}>
          <Illustration imageKey="icons/flame" size={20} />
          <AppText variant="small" color={colors.textSecondary}>
            {streakText}
          </AppText>
        </Row>
      </View>
    </Touchable>
  );
}

export function UnreadableProfileCard({ pictureSize, onPress }) {
  return (
    <Touchable
      aria-label="This profile didn’t open. Ask a grown-up"
      onPress={onPress}
      style={styles.card}
    >
      <Illustration imageKey="spots/recovery" width="100%" height={pictureSize} />
      <View style={styles.details}>
        <AppText variant="heading" align="center">
          Didn’t open
        </AppText>
        <AppText variant="small" color={colors.textSecondary} align="center">
          Ask a grown-up
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  details: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  streak: { justifyContent: 'center' },
});
