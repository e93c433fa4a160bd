import { StyleSheet, View } from 'react-native';

import { getAvatar } from '../../../catalog/unlockables';
import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { Illustration } from '../../../components/shared/Illustration';
import { ProgressBar } from '../../../components/shared/ProgressBar';
import { Row } from '../../../components/shared/Row';
import { StarGoalJar } from '../../../components/shared/StarGoalJar';
import { METER_MAX } from '../../../domain/companion';
import { countGoalStars, isGoalReached } from '../../../domain/starGoal';
import { colors, gradients, spacing } from '../../../theme';
import { useElapsedCount } from '../hooks/useElapsedCount';

const PICTURE_SIZE = 48;
const MOOD_GRADIENT = [colors.pinkDark, colors.pink];

function Meter({ picture, label, gain, fraction, gradient }) {
  return (
    <Row gap={spacing.ms}>
      {picture}
      <View style={styles.details}>
        <Row>
          <AppText variant="label" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color={colors.primary}>
            {gain > 0 ? `+${gain}` : 'Full!'}
          </AppText>
        </Row>
        <ProgressBar label={label} fraction={fraction} gradient={gradient} />
      </View>
    </Row>
  );
}

/** The companion's mood and the star goal's jar, which rise as each star lands. */
export function RisingMeters({ outcome, record: { child, companion, starGoal }, landingsMs }) {
  const { session, moodGain, goalStarCount } = outcome;
  const pendingFraction = 1 - useElapsedCount(landingsMs) / landingsMs.length;
  // A jar that this session filled has its own step.
  const isJarShown = goalStarCount > 0 && !isGoalReached(starGoal);
  if (!session.completed && !isJarShown) {
    return null;
  }
  const jarStarCount =
    starGoal && countGoalStars(starGoal) - Math.round(goalStarCount * pendingFraction);
  return (
    <Card style={styles.card}>
      {session.completed && (
        <Meter
          picture={<Illustration imageKey="icons/heart" width={PICTURE_SIZE} height={40} />}
          label={`${getAvatar(child.avatarId).name}’s mood`}
          gain={moodGain}
          fraction={(companion.mood - moodGain * pendingFraction) / METER_MAX}
          gradient={MOOD_GRADIENT}
        />
      )}
      {isJarShown && (
        <Meter
          picture={<StarGoalJar goal={starGoal} starCount={jarStarCount} size={PICTURE_SIZE} />}
          label={starGoal.title}
          gain={goalStarCount}
          fraction={jarStarCount / starGoal.targetStars}
          gradient={gradients.gold}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.ms },
  details: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
});
