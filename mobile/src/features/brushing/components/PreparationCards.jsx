import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { Illustration } from '../../../components/shared/Illustration';
import { getToothpasteAmount, needsAdultHelp } from '../../../domain/age';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { colors, spacing } from '../../../theme';

const PICTURE_HEIGHT_FRACTION = 0.17;

const TOOTHPASTE_TEXT = {
  smear: {
    title: 'A tiny smear',
    detail: 'Rice-sized paste until the third birthday.',
  },
  pea: { title: 'Pea-sized paste', detail: 'Use fluoride paste and a soft brush.' },
};

function PreparationCard({ imageKey, title, detail }) {
  const height = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  return (
    <Card style={styles.card}>
      <Illustration imageKey={imageKey} width="100%" height={height} />
      <AppText variant="label" align="center">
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
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
