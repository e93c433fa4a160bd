import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { colors, gradients, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useLayoutSize } from '../../hooks/useLayoutSize';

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
  detail,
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
  const { scale } = useLayoutSize();
  const borderRadius = radii.sheet * scale;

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
      accessibilityHint={detail}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[
        { minHeight: minHeight * scale, paddingBottom: edgeHeight },
        { borderRadius, backgroundColor: edgeColor },
        style,
      ]}
      {...touchableProps}
    >
      <LinearGradient colors={gradient} style={[styles.face, { borderRadius }]}>
        {isLoading && <ActivityIndicator color={textColor} />}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={textColor} />}
        <View style={styles.label}>
          <AppText variant={textVariant} color={textColor} align={detail ? 'left' : 'center'}>
            {label}
          </AppText>
          {detail && (
            <AppText variant="labelSmall" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
              {detail}
            </AppText>
          )}
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
