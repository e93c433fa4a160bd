import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

/** An empty, error or waiting state: a picture, what happened, and the next step as `children`. */
export function StateView({ imageKey, title, message, children }) {
  const { isCompact, scale } = useLayoutSize();
  return (
    <View style={styles.container}>
      {imageKey && (
        <Illustration imageKey={imageKey} width="100%" height={isCompact ? 156 : 216 * scale} />
      )}
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.sm,
  },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
});
