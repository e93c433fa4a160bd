import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { getToothpasteAmount, needsAdultHelp } from '../../../domain/age';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { colors, spacing } from '../../../theme';

const TOOTHPASTE_TEXT = {
  smear: {
    title: 'A tiny smear of paste',
    detail: 'Like a grain of rice. Parents: pea-sized from the third birthday.',
  },
  pea: { title: 'A pea of toothpaste', detail: 'Fluoride paste, on a soft brush.' },
};

function PreparationCard({ imageKey, title, detail }) {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <CoverIllustration imageKey={imageKey} resizeMode="contain" />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="small" color={colors.textSecondary} align="center">
        {detail}
      </AppText>
    </Card>
  );
}

export function PreparationCards({ age }) {
  const amount = getToothpasteAmount(age);
  const isAssisted = needsAdultHelp(age);
  useSpokenPrompt(isAssisted ? `ready-${amount}-assisted` : `ready-${amount}`);
  return (
    <View style={styles.cards}>
      {isAssisted && (
        <PreparationCard
          imageKey="spots/helper"
          title="Get your grown-up"
          detail="They help you reach every tooth."
        />
      )}
      <PreparationCard imageKey={`spots/paste-${amount}`} {...TOOTHPASTE_TEXT[amount]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, justifyContent: 'center', gap: spacing.ms, marginBottom: spacing.sm },
  card: { flex: 1, maxHeight: 440, padding: spacing.ms },
  picture: { flex: 1, marginBottom: spacing.xs },
});
