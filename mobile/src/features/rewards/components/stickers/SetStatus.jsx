import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { colors, gradients, radii, spacing } from '../../../../theme';

const INCOMPLETE_GRADIENT = [colors.lockedTint, colors.lockedTint];

/** A set's trophy, which is a silhouette until the set is complete. */
export function SetStatus({ progress: { value, target, isComplete }, pictureSize }) {
  return (
    <LinearGradient
      colors={isComplete ? gradients.button : INCOMPLETE_GRADIENT}
      style={styles.card}
    >
      <Illustration
        imageKey="icons/trophy"
        size={pictureSize}
        tintColor={isComplete ? undefined : colors.silhouette}
      />
      <AppText
        variant="label"
        color={isComplete ? colors.textOnDark : colors.textSecondary}
        style={styles.label}
      >
        {isComplete ? 'Set complete!' : `${target - value} more for the trophy`}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
