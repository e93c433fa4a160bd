import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../../../components/shared/Illustration';
import { StarGoalJar } from '../../../../components/shared/StarGoalJar';
import { colors, radii, shadows } from '../../../../theme';
import { useElapsedCount, useHasElapsed } from '../../hooks/useElapsedCount';
import { convertToAngle, EASE_IN, useKeyframes } from '../../../../hooks/useKeyframes';
import { MotionView } from '../effects/MotionView';
import { PulseView } from '../effects/PulseView';
import { RewardReveal } from '../effects/RewardReveal';
import { StepCaption, StepLayout } from './StepLayout';

const FALL_MS = 480;

function FallingStar({ jarSize, arrivalMs }) {
  const interpolateKeyframes = useKeyframes(arrivalMs);
  const startMs = arrivalMs - FALL_MS;
  return (
    <MotionView
      style={styles.fallingStar}
      opacity={interpolateKeyframes(
        [startMs, 0],
        [startMs + 100, 1],
        [arrivalMs - 40, 1],
        [arrivalMs, 0],
      )}
      transform={[
        {
          translateY: interpolateKeyframes(
            [startMs, -0.3 * jarSize],
            [arrivalMs, 0.28 * jarSize, EASE_IN],
          ),
        },
        { rotate: convertToAngle(interpolateKeyframes([startMs, -90], [arrivalMs, 0])) },
      ]}
    >
      <Illustration imageKey="icons/star-face" size={jarSize * 0.24} />
    </MotionView>
  );
}

function FillingJar({ goal, size, arrivalsMs }) {
  const pendingCount = arrivalsMs.length - useElapsedCount(arrivalsMs);
  return <StarGoalJar goal={goal} size={size} starCount={goal.targetStars - pendingCount} />;
}

/** The last stars fall into the jar, and the treat appears beside it. */
export function GoalStep({ step: { goal, arrivalsMs, fullMs } }) {
  const isFull = useHasElapsed(fullMs);
  const interpolateKeyframes = useKeyframes(fullMs + 200);

  function renderStage({ artSize }) {
    const translateX = interpolateKeyframes([fullMs - 200, artSize * 0.2], [fullMs + 200, 0]);
    return (
      <View style={{ width: artSize * 1.4 }}>
        <MotionView transform={[{ translateX }]} style={{ width: artSize }}>
          <PulseView startsMs={arrivalsMs} peakScale={1.05}>
            <FillingJar goal={goal} size={artSize} arrivalsMs={arrivalsMs} />
          </PulseView>
          {arrivalsMs.map((arrivalMs) => (
            <FallingStar key={arrivalMs} jarSize={artSize} arrivalMs={arrivalMs} />
          ))}
        </MotionView>
        {isFull && (
          <View style={styles.treatPosition}>
            <RewardReveal size={artSize * 0.6} particleCount={36}>
              <View style={styles.treat}>
                <Illustration imageKey={`treats/${goal.treatId}`} size="76%" />
              </View>
            </RewardReveal>
          </View>
        )}
      </View>
    );
  }

  return (
    <StepLayout
      title={isFull ? 'Your jar is full!' : 'Into the jar…'}
      hasConfetti={isFull}
      renderStage={renderStage}
    >
      <StepCaption name={goal.title} detail={`${goal.targetStars} stars!\nShow your grown-up.`} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  fallingStar: { position: 'absolute', alignSelf: 'center' },
  treatPosition: { position: 'absolute', right: '8%', bottom: '-6%' },
  treat: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: colors.gold,
    backgroundColor: colors.caption,
    ...shadows.floating,
  },
});
