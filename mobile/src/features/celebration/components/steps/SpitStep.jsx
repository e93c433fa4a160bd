import { Illustration } from '../../../../components/shared/Illustration';
import { PopIn } from '../../../../components/shared/PopIn';
import { StepCaption, StepLayout } from './StepLayout';

export function SpitStep() {
  return (
    <StepLayout
      title="Spit, don’t rinse!"
      renderStage={({ width, height }) => (
        <PopIn>
          <Illustration imageKey="spots/spit" width={width} height={height} />
        </PopIn>
      )}
    >
      <StepCaption detail="Your toothpaste keeps on working." />
    </StepLayout>
  );
}
