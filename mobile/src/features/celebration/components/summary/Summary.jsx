import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/shared/Button';
import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { StickerHint } from '../../../../components/shared/StickerHint';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../../hooks/useSpokenPrompt';
import { useBottomInset } from '../../../../hooks/useBottomInset';
import { colors, radii, spacing } from '../../../../theme';
import { EASE_OUT, useKeyframes } from '../../../../hooks/useKeyframes';
import { Backdrop } from '../effects/Backdrop';
import { MotionView } from '../effects/MotionView';
import { MilestoneSummary } from './MilestoneSummary';
import { NextGoal } from './NextGoal';
import { StickerSummary } from './StickerSummary';
import { SummaryHero } from './SummaryHero';
import { SummaryStats } from './SummaryStats';
import { UnlockSummary } from './UnlockSummary';

const PROMPT_IDS_BY_STAR_COUNT = { 0: 'reward-stars-0', 1: 'reward-try-again', 3: 'reward-done' };
const SLIDE_MS = 400;
const SLIDE_DISTANCE = 240;

/** Everything that the session earned. A tap on a reward calls `onReplay` with its step. */
export function Summary({ steps, outcome, record, onReplay, onDone }) {
  const { child } = record;
  const gap = useLayoutSize().isCompact ? spacing.sm : spacing.ms;
  const paddingBottom = useBottomInset();
  const interpolateKeyframes = useKeyframes(SLIDE_MS);
  const translateY = interpolateKeyframes([0, SLIDE_DISTANCE], [SLIDE_MS, 0, EASE_OUT]);
  const stickerStep = steps.find(({ type }) => type === 'sticker');
  const unlocksStep = steps.find(({ type }) => type === 'unlocks');
  useSpokenPrompt(PROMPT_IDS_BY_STAR_COUNT[outcome.starCount]);

  return (
    <>
      <Backdrop />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <SummaryHero outcome={outcome} child={child} />
        <MotionView transform={[{ translateY }]} style={styles.panel}>
          <ContentColumn style={{ gap, paddingVertical: gap }}>
            <SummaryStats outcome={outcome} child={child} />
            {stickerStep ? (
              <StickerSummary
                step={stickerStep}
                ownedStickerCount={record.stickers.length}
                onPress={() => onReplay(stickerStep)}
              />
            ) : (
              <StickerHint title="Every brush helps!" />
            )}
            <MilestoneSummary steps={steps} onReplay={onReplay} />
            {unlocksStep && (
              <UnlockSummary
                level={child.level}
                items={unlocksStep.items}
                onPress={() => onReplay(unlocksStep)}
              />
            )}
            <NextGoal record={record} />
          </ContentColumn>
        </MotionView>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <ContentColumn>
          <Button label="Done" icon="check-bold" size="large" onPress={onDone} />
        </ContentColumn>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  panel: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  // The overlap hides the seam that fractional heights leave under the panel.
  footer: { marginTop: -1, backgroundColor: colors.background },
});
