import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Card } from '../../../../components/shared/Card';
import { InlineIllustration } from '../../../../components/shared/Illustration';
import { PopIn } from '../../../../components/shared/PopIn';
import { formatDuration } from '../../../../domain/duration';
import { colors, spacing } from '../../../../theme';
import { CheeringCompanion } from '../CheeringCompanion';
import { LEVEL_TRACK_HEIGHT, LevelTrack } from '../LevelTrack';
import { StepCaption, StepLayout } from './StepLayout';

function NewDurationCard({ plannedSec }) {
  return (
    <PopIn delayMs={600}>
      <Card accessible style={styles.card}>
        <InlineIllustration imageKey="stickers/sand-timer" size={84} />
        <View style={styles.duration}>
          <AppText variant="label">Now we brush for</AppText>
          <AppText variant="hero" color={colors.primary}>
            {formatDuration(plannedSec)}
          </AppText>
        </View>
      </Card>
    </PopIn>
  );
}

export function LevelStep({ step: { level, newPlannedSec }, record }) {
  return (
    <StepLayout
      title={`Level ${level}!`}
      hasConfetti
      renderStage={({ width, height }) => (
        <>
          <LevelTrack newLevel={level} />
          <CheeringCompanion
            child={record.child}
            size={Math.min(width, Math.max(height - LEVEL_TRACK_HEIGHT, 0))}
          />
        </>
      )}
    >
      {newPlannedSec ? (
        <NewDurationCard plannedSec={newPlannedSec} />
      ) : (
        <StepCaption detail="Your smile gets brighter every day." />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.ms,
  },
  duration: { flexShrink: 1 },
});
