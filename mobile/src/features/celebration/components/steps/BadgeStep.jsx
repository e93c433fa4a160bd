import { Illustration } from '../../../../components/shared/Illustration';
import { describeBadgeRule } from '../../../../domain/rewardText';
import { useKeyframes } from '../../../../hooks/useKeyframes';
import { MotionView } from '../effects/MotionView';
import { RewardReveal } from '../effects/RewardReveal';
import { StepCaption, StepLayout } from './StepLayout';

const SPIN_MS = 950;

export function BadgeStep({ step: { badge } }) {
  const interpolateKeyframes = useKeyframes(SPIN_MS);
  // Scaling imitates a spin without rotateY, which on iOS would intersect the sibling views.
  const scaleX = interpolateKeyframes([0, 1], [150, -1], [330, 1], [570, -1], [SPIN_MS, 1]);
  return (
    <StepLayout
      title="New badge!"
      hasConfetti
      renderStage={({ artSize }) => (
        <RewardReveal size={artSize}>
          <MotionView transform={[{ scaleX }]}>
            <Illustration imageKey={`badges/${badge.id}`} size={artSize} />
          </MotionView>
        </RewardReveal>
      )}
    >
      <StepCaption name={badge.name} detail={describeBadgeRule(badge.rule)} />
    </StepLayout>
  );
}
