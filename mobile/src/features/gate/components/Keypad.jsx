import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Grid } from '../../../components/shared/Grid';
import { Icon } from '../../../components/shared/Icon';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, radii, shadows, spacing } from '../../../theme';

const NONZERO_DIGITS = [...'123456789'];

function DigitKey({ digit, onDigit }) {
  return (
    <Touchable aria-label={digit} onPress={() => onDigit(digit)} style={styles.key}>
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );
}

export function Keypad({ hasDigits, onDigit, onDelete, onSubmit }) {
  return (
    <Grid columnCount={3} gap={spacing.sm}>
      {NONZERO_DIGITS.map((digit) => (
        <DigitKey key={digit} digit={digit} onDigit={onDigit} />
      ))}
      <Touchable
        aria-label="Delete digit"
        disabled={!hasDigits}
        onPress={onDelete}
        style={styles.key}
      >
        <Icon name="backspace-outline" size={28} />
      </Touchable>
      <DigitKey digit="0" onDigit={onDigit} />
      <Touchable
        aria-label="Check answer"
        disabled={!hasDigits}
        onPress={onSubmit}
        style={[styles.key, styles.submitKey]}
      >
        <Icon name="check-bold" size={28} color={colors.textOnDark} />
      </Touchable>
    </Grid>
  );
}

const styles = StyleSheet.create({
  key: {
    paddingVertical: spacing.ms + 2,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.parentCard,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  submitKey: { backgroundColor: colors.primary },
});
