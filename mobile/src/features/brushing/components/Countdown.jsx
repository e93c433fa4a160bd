import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { PopIn } from '../../../components/shared/PopIn';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useTimeout } from '../../../hooks/useTimeout';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const FIRST_NUMBER = 3;
const STEP_MS = 1000;

export function Countdown({ onFinish }) {
  const [number, setNumber] = useState(FIRST_NUMBER);
  const diameter = 196 * useLayoutSize().scale;
  useSpokenPrompt(`count-${number}`);
  useTimeout(() => (number > 1 ? setNumber(number - 1) : onFinish()), STEP_MS, number);

  return (
    <PopIn key={number} style={[styles.circle, { width: diameter, height: diameter }]}>
      <AppText variant="countdown" aria-label={`Starting in ${number}`}>
        {number}
      </AppText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: '10%',
    borderRadius: radii.pill,
    borderWidth: spacing.sm,
    borderColor: colors.card,
    backgroundColor: colors.gold,
    ...shadows.floating,
  },
});
