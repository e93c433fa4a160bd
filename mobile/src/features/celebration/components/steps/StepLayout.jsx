import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { PopIn } from '../../../../components/shared/PopIn';
import { colors, sizes, spacing } from '../../../../theme';
import { CelebrationTitle } from '../CelebrationTitle';
import { Confetti } from '../effects/Confetti';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';

const ART_FRACTION = 0.82;

/**
 * A title, a stage that takes the free height, and `children` below it. `renderStage` receives the
 * stage's `{ y, width, height }` within the step and `artSize`, the side of a square that fits it.
 */
export function StepLayout({ title, hasConfetti = false, renderStage, children }) {
  const [stage, setStage] = useState({ y: 0, width: 0, height: 0 });
  const artSize = ART_FRACTION * Math.min(stage.width, stage.height);
  // The top padding clears the step dots and the Skip button.
  const paddingTop = sizes.childTarget * useLayoutSize().scale + spacing.sm;
  return (
    <View style={[styles.step, { paddingTop }]}>
      <CelebrationTitle text={title} />
      <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
        {hasConfetti && <Confetti />}
        <View style={styles.stageContent}>{renderStage({ ...stage, artSize })}</View>
      </View>
      {children}
    </View>
  );
}

/** The name of a reward and one line about it. */
export function StepCaption({ name, detail }) {
  return (
    <PopIn delayMs={200} initialScale={0.85} style={styles.caption}>
      {name && (
        <AppText variant="display" color={colors.textOnDark} align="center" numberOfLines={2}>
          {name}
        </AppText>
      )}
      <AppText variant="captionCompact" color={colors.textOnDark} align="center">
        {detail}
      </AppText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.ms },
  stage: { flex: 1 },
  stageContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  caption: { minHeight: '20%', gap: spacing.xs },
});
