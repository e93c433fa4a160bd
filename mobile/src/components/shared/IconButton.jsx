import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'glass' on a dark surface and 'solid' on a picture or a light surface. */
export function IconButton({ icon, label, variant = 'glass', style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={28}
        color={variant === 'glass' ? colors.textOnDark : colors.primary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.childTarget,
    height: sizes.childTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { backgroundColor: colors.glass },
  solid: { backgroundColor: colors.card, ...shadows.card },
});
