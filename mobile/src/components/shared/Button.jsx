import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { colors, gradients, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRANSPARENT = {
  gradient: [colors.transparent, colors.transparent],
  edgeColor: colors.transparent,
};
const VARIANTS = {
  primary: {
    gradient: gradients.button,
    edgeColor: colors.primaryDark,
    textColor: colors.textOnDark,
  },
  gold: { gradient: gradients.gold, edgeColor: colors.goldEdge, textColor: colors.text },
  secondary: {
    gradient: [colors.primaryTint, colors.primaryTint],
    edgeColor: colors.border,
    textColor: colors.primary,
  },
  danger: {
    gradient: gradients.danger,
    edgeColor: colors.dangerDark,
    textColor: colors.textOnDark,
  },
  text: { ...TRANSPARENT, textColor: colors.primary },
  textOnDark: { ...TRANSPARENT, textColor: colors.textOnDark },
  dangerText: { ...TRANSPARENT, textColor: colors.danger },
};

const SIZES = {
  large: { minHeight: sizes.mainButton, edgeHeight: 6, textVariant: 'title', iconSize: 32 },
  medium: { minHeight: sizes.childTarget, edgeHeight: 4, textVariant: 'label', iconSize: 24 },
};

/** `size="large"` is a child screen's one main action, and answers with sound and haptics. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { audio } = useServices();
  const { gradient, edgeColor, textColor } = VARIANTS[variant];
  const { minHeight, edgeHeight, textVariant, iconSize } = SIZES[size];

  function handlePress() {
    if (size === 'large') {
      audio.playEffect('tap');
      impactAsync(ImpactFeedbackStyle.Light);
    }
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[
        styles.edge,
        { minHeight, backgroundColor: edgeColor, paddingBottom: edgeHeight },
        style,
      ]}
      {...touchableProps}
    >
      <LinearGradient colors={gradient} style={styles.face}>
        {isLoading && <ActivityIndicator color={textColor} />}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={textColor} />}
        <AppText variant={textVariant} color={textColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: radii.sheet },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
