import { Animated, StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Icon } from '../../../components/shared/Icon';
import { Touchable } from '../../../components/shared/Touchable';
import { useTimedProgress } from '../../../hooks/useAnimation';
import { colors, radii, spacing } from '../../../theme';

/** Cancels the automatic start. Its background fills over the `delayMs` until that start. */
export function WaitButton({ delayMs, onPress }) {
  const scaleX = useTimedProgress(delayMs);
  return (
    <Touchable aria-label="Wait for me" onPress={onPress} style={styles.button}>
      <Animated.View style={[styles.progress, { transform: [{ scaleX }] }]} />
      <Icon name="hand-back-right" size={28} color={colors.textOnDark} />
      <AppText variant="labelSmall" color={colors.textOnDark}>
        Wait
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
    overflow: 'hidden',
  },
  progress: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.primaryLight,
    transformOrigin: 'left',
  },
});
