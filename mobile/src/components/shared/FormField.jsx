import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** A labelled part of a form. The error stands above the control, where a keyboard cannot cover it. */
export function FormField({ label, hint, error, onLayout, children }) {
  useAnnouncement(error);
  return (
    <View onLayout={onLayout} style={styles.field}>
      <View>
        <AppText variant="label" role="heading">
          {label}
        </AppText>
        {hint && (
          <AppText variant="small" color={colors.textSecondary}>
            {hint}
          </AppText>
        )}
        {error && (
          <AppText variant="smallBold" color={colors.danger} role="alert">
            {error}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.sm },
});
