import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { Screen } from '../../../components/shared/Screen';
import { getAge } from '../../../domain/age';
import { createGateQuestion } from '../../../domain/parentGate';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useServices } from '../../../services/ServicesContext';
import { selectChildRecords } from '../../../store/slices/familySlice';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Keypad } from '../components/Keypad';

const MAX_DIGIT_COUNT = 3;

export function GateScreen({ onPass }) {
  const navigation = useNavigation();
  const { clock, random } = useServices();
  const records = useSelector(selectChildRecords);
  const [{ leftFactor, rightFactor, answer }] = useState(() => {
    const childAges = records.map(({ child }) => getAge(child.birthYear, clock.getNowMs()));
    return createGateQuestion(childAges, random.getFraction);
  });
  const [digits, setDigits] = useState('');
  useSpokenPrompt('ask-a-grown-up');
  useAnnouncement(digits);

  function submitAnswer() {
    if (Number(digits) === answer) {
      onPass();
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <GradientHeader
          title="Ask a grown-up"
          subtitle="Parents, solve this to continue"
          onBack={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.picture}>
        <CoverIllustration imageKey="spots/grown-up" resizeMode="contain" />
      </View>
      <Card style={styles.equation}>
        <AppText variant="display" aria-label={`What is ${leftFactor} times ${rightFactor}?`}>
          {leftFactor} × {rightFactor} =
        </AppText>
        <View style={styles.answerBox}>
          <AppText
            variant="display"
            color={colors.primary}
            aria-label={`Answer: ${digits || 'empty'}`}
          >
            {digits || '?'}
          </AppText>
        </View>
      </Card>
      <Keypad
        hasDigits={digits !== ''}
        onDigit={(digit) => setDigits((current) => (current + digit).slice(0, MAX_DIGIT_COUNT))}
        onDelete={() => setDigits((current) => current.slice(0, -1))}
        onSubmit={submitAnswer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.maxDialogWidth, justifyContent: 'center', gap: spacing.ms },
  picture: { flexGrow: 1, minHeight: 96, maxHeight: 380 },
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
  },
  answerBox: {
    minWidth: 96,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.parentCard,
    backgroundColor: colors.primaryTint,
  },
});
