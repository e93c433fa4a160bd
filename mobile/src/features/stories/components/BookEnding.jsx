import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { colors, radii, spacing } from '../../../theme';
import { EndTitle } from './EndTitle';

export function BookEnding({ question, isReadAloud }) {
  useSpokenPrompt(isReadAloud ? 'book-end' : null);
  return (
    <>
      <EndTitle />
      <View style={styles.question}>
        <AppText variant="smallBold" color={colors.goldDark} align="center">
          Talk about it together
        </AppText>
        <AppText variant="label" align="center">
          {question}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: spacing.xs,
    padding: spacing.ms,
    borderRadius: radii.parentCard,
    backgroundColor: colors.goldTint,
  },
});
