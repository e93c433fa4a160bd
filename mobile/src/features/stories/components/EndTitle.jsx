import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { PopIn } from '../../../components/shared/PopIn';
import { colors, spacing } from '../../../theme';

export function EndTitle() {
  const sparkle = <InlineIllustration imageKey="icons/sparkle" size={32} />;
  return (
    <PopIn style={styles.row}>
      {sparkle}
      <AppText variant="display" color={colors.primary}>
        The End
      </AppText>
      {sparkle}
    </PopIn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.ms },
});
