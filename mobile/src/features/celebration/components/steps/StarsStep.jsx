import { StyleSheet, View } from 'react-native';

import { StarCounter } from '../../../../components/shared/CounterPill';
import { spacing } from '../../../../theme';
import { useElapsedCount } from '../../hooks/useElapsedCount';
import { getPraise } from '../../getPraise';
import { CheeringCompanion } from '../CheeringCompanion';
import { EarnedStar } from '../EarnedStar';
import { PulseView } from '../effects/PulseView';
import { RisingMeters } from '../RisingMeters';
import { listStarSlots, STAR_ARC_ASPECT_RATIO, StarArc } from '../StarArc';
import { StepLayout } from './StepLayout';

/** The center of the counter's star, from the step's top left corner. */
const COUNTER_STAR = { x: 26, y: 28 };

function RisingCounter({ finalCount, arrivalsMs }) {
  const pendingCount = arrivalsMs.length - useElapsedCount(arrivalsMs);
  return (
    <PulseView startsMs={arrivalsMs} peakScale={1.25} style={styles.counter}>
      <StarCounter starCount={finalCount - pendingCount} />
    </PulseView>
  );
}

export function StarsStep({ step: { landingsMs, arrivalsMs }, outcome, record }) {
  const { child } = record;
  const { starCount, session } = outcome;

  function renderStage({ y, width, height }) {
    const arcWidth = Math.min(width, height * 0.8);
    const target = { x: COUNTER_STAR.x - (width - arcWidth) / 2, y: COUNTER_STAR.y - y };
    return (
      <>
        <StarArc width={arcWidth} starCount={starCount} filledCount={0}>
          {listStarSlots(arcWidth)
            .slice(0, starCount)
            .map((slot, index) => (
              <EarnedStar
                key={index}
                slot={slot}
                landingMs={landingsMs[index]}
                arrivalMs={arrivalsMs[index]}
                target={target}
              />
            ))}
        </StarArc>
        <View style={styles.companion}>
          <CheeringCompanion
            child={child}
            size={Math.min(width, height - arcWidth / STAR_ARC_ASPECT_RATIO)}
            isCompleted={session.completed}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <RisingCounter finalCount={child.stars} arrivalsMs={arrivalsMs} />
      <StepLayout
        title={getPraise(starCount, child.name)}
        hasConfetti={session.completed}
        renderStage={renderStage}
      >
        <RisingMeters outcome={outcome} record={record} landingsMs={landingsMs} />
      </StepLayout>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', left: 0, top: spacing.xs },
  companion: { flex: 1, justifyContent: 'center' },
});
