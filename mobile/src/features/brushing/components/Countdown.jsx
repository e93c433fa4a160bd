import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { ChildAvatar } from '../../../components/shared/Avatar';
import { PopIn } from '../../../components/shared/PopIn';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useTimeout } from '../../../hooks/useTimeout';
import { colors, radii, spacing } from '../../../theme';

const FIRST_NUMBER = 3;
const STEP_MS = 1000;

export function Countdown({ child, onFinish }) {
  const [number, setNumber] = useState(FIRST_NUMBER);
  const { width, height } = useWindowDimensions();
  useSpokenPrompt(`count-${number}`);
  useTimeout(() => (number > 1 ? setNumber(number - 1) : onFinish()), STEP_MS, number);

  return (
    <View style={styles.container}>
      <PopIn key={number} style={styles.circle}>
        <AppText variant="countdown" aria-label={`Starting in ${number}`}>
          {number}
        </AppText>
      </PopIn>
      <ChildAvatar
        child={child}
        pose="wave"
        face="grin"
        size={Math.min(width * 0.82, height * 0.45)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  circle: {
    width: 184,
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
