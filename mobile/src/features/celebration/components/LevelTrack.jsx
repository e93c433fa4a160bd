import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Row } from '../../../components/shared/Row';
import { MAX_LEVEL } from '../../../domain/levels';
import { createRange } from '../../../domain/numbers';
import { colors, gradients, radii, spacing } from '../../../theme';
import { RewardReveal } from './effects/RewardReveal';

export const LEVEL_TRACK_HEIGHT = 104;

function LevelMarker({ level, isReached }) {
  return (
    <View style={[styles.circle, styles.marker, isReached && styles.reachedMarker]}>
      <AppText variant="label" color={isReached ? colors.text : colors.textOnDark}>
        {level}
      </AppText>
    </View>
  );
}

function LevelMedal({ level }) {
  return (
    <RewardReveal size={LEVEL_TRACK_HEIGHT}>
      <LinearGradient colors={gradients.gold} style={[styles.circle, styles.medal]}>
        <AppText variant="hero">{level}</AppText>
      </LinearGradient>
    </RewardReveal>
  );
}

/** All levels in a row, with `newLevel` as a large medal. */
export function LevelTrack({ newLevel }) {
  return (
    <Row aria-hidden gap={spacing.ms}>
      <View style={styles.line} />
      {createRange(1, MAX_LEVEL).map((level) =>
        level === newLevel ? (
          <LevelMedal key={level} level={level} />
        ) : (
          <LevelMarker key={level} level={level} isReached={level < newLevel} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: spacing.sm,
    backgroundColor: colors.primaryDark,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  marker: { width: 42, height: 42, backgroundColor: colors.primaryDark },
  reachedMarker: { backgroundColor: colors.gold },
  medal: { width: '100%', height: '100%', borderWidth: 6, borderColor: colors.goldTint },
});
