import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../../../components/shared/ContentColumn';
import { KeepAwake } from '../../../components/shared/KeepAwake';
import { IconButton } from '../../../components/shared/IconButton';
import { StepDots } from '../../../components/shared/StepDots';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useTimeout } from '../../../hooks/useTimeout';
import { sizes, spacing } from '../../../theme';
import { useCuePlayback } from '../hooks/useCuePlayback';
import { Backdrop } from './effects/Backdrop';
import { BadgeStep } from './steps/BadgeStep';
import { GoalStep } from './steps/GoalStep';
import { LevelStep } from './steps/LevelStep';
import { SetStep } from './steps/SetStep';
import { SpitStep } from './steps/SpitStep';
import { StarsStep } from './steps/StarsStep';
import { StickerStep } from './steps/StickerStep';
import { UnlocksStep } from './steps/UnlocksStep';

const INTERACTION_TIMEOUT_MS = 15_000;
const STEP_COMPONENTS = {
  spit: SpitStep,
  stars: StarsStep,
  sticker: StickerStep,
  set: SetStep,
  badge: BadgeStep,
  level: LevelStep,
  unlocks: UnlocksStep,
  goal: GoalStep,
};

/**
 * Plays `steps` in order, then calls `onFinish`. A tap anywhere skips one step. Using a step's own
 * controls keeps it open for INTERACTION_TIMEOUT_MS.
 */
export function StepSequence({ steps, outcome, record, onFinish }) {
  const [stepIndex, setStepIndex] = useState(0);
  const [interactionCount, setInteractionCount] = useState(0);
  const insetStyle = {
    paddingTop: useSafeAreaInsets().top + spacing.sm,
    paddingBottom: useBottomInset(),
  };
  const step = steps[stepIndex];
  const Step = STEP_COMPONENTS[step.type];
  const timeoutMs = interactionCount > 0 ? INTERACTION_TIMEOUT_MS : step.durationMs;

  function advanceStep() {
    if (stepIndex === steps.length - 1) {
      onFinish();
    } else {
      setStepIndex(stepIndex + 1);
      setInteractionCount(0);
    }
  }

  useCuePlayback(step.cues);
  useTimeout(advanceStep, timeoutMs, `${stepIndex}:${interactionCount}`);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={advanceStep} style={styles.fill}>
      <KeepAwake />
      <Backdrop rarity={step.sticker?.rarity} />
      <ContentColumn style={[styles.fill, insetStyle]}>
        <View style={styles.fill}>
          {steps.length > 1 && (
            <View style={styles.dots}>
              <StepDots stepName="Reward" stepCount={steps.length} stepIndex={stepIndex} />
            </View>
          )}
          <Step
            key={stepIndex}
            step={step}
            outcome={outcome}
            record={record}
            onInteraction={() => setInteractionCount(interactionCount + 1)}
          />
          <IconButton
            icon="chevron-double-right"
            label="Skip"
            onPress={advanceStep}
            style={styles.skipButton}
          />
        </View>
      </ContentColumn>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    height: sizes.childTarget,
    justifyContent: 'center',
  },
  skipButton: { position: 'absolute', top: 0, right: 0 },
});
