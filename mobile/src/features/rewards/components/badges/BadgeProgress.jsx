import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { ProgressBar } from '../../../../components/shared/ProgressBar';
import { colors, spacing } from '../../../../theme';

export function BadgeProgress({ progress: { value, target }, label, barHeight }) {
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={value / target} height={barHeight} />
      <AppText variant="small" color={colors.textSecondary} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: 2, paddingHorizontal: spacing.xs },
});
