import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, maxFontScales, radii, textVariants } from '../../theme';
import { FormField } from './FormField';
import { useLayoutSize } from '../../hooks/useLayoutSize';

export function TextField({ label, hint, error, onChange, onLayout, ...inputProps }) {
  const fontSize = textVariants.body.fontSize * useLayoutSize().scale;
  return (
    <FormField label={label} hint={hint} error={error} onLayout={onLayout}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        onChangeText={onChange}
        returnKeyType="done"
        maxFontSizeMultiplier={maxFontScales.parent}
        style={{ fontSize }}
        outlineStyle={styles.outline}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.parentCard, backgroundColor: colors.card },
});
