import { StyleSheet, View } from 'react-native';

import { getJoke } from '../../../catalog/jokes';
import { AppText } from '../../../components/shared/AppText';
import { CaptionedPicture } from '../../../components/shared/CaptionedPicture';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { PopIn } from '../../../components/shared/PopIn';
import { ANSWER_DELAY_MS, getItemElapsedMs, getPlaylistIndex } from '../../../domain/playlist';
import { useCaptionVariant } from '../../../hooks/useCaptionVariant';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { colors, radii, spacing } from '../../../theme';
import { ReactingCompanion } from './ReactingCompanion';

const LAUGH_MS = 3000;

export function JokePanel({ child, plan }) {
  const { question, answer, answerMs } = getJoke(plan.playlistIds[useTimerValue(getPlaylistIndex)]);
  const isAnswerShown = useTimerValue((timer) => getItemElapsedMs(timer) >= ANSWER_DELAY_MS);
  const isLaughing = useTimerValue((timer) => {
    const laughElapsedMs = getItemElapsedMs(timer) - ANSWER_DELAY_MS - answerMs;
    return laughElapsedMs >= 0 && laughElapsedMs < LAUGH_MS;
  });
  const variant = useCaptionVariant();

  const caption = (
    <View style={styles.caption}>
      <AppText variant={variant} align="center">
        {question}
      </AppText>
      {isAnswerShown && (
        <PopIn style={styles.answer}>
          <AppText testID="joke-answer" variant={variant} align="center">
            {answer}
          </AppText>
        </PopIn>
      )}
    </View>
  );
  return (
    <CaptionedPicture caption={caption} lineCount={3}>
      <CoverIllustration imageKey="scenes/joke-stage" />
      <ReactingCompanion child={child} isAnswerShown={isAnswerShown} isLaughing={isLaughing} />
    </CaptionedPicture>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: spacing.xs },
  answer: {
    paddingHorizontal: spacing.ms,
    borderRadius: radii.parentCard,
    backgroundColor: colors.gold,
  },
});
