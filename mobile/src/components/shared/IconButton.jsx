import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, shadows, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `variant` is 'glass' on a dark surface and 'solid' on a picture or a light surface. 'inset' has
 * the same target around a smaller circle, which hides less of a thumbnail.
 */
export function IconButton({ icon, label, variant = 'glass', style, ...touchableProps }) {
  const size = sizes.childTarget * useLayoutSize().scale;
  return (
    <Touchable
      aria-label={label}
      style={[{ width: size, height: size }, style]}
      {...touchableProps}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          name={icon}
          size={variant === 'inset' ? 22 : 28}
          color={variant === 'glass' ? colors.textOnDark : colors.primary}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  glass: { backgroundColor: colors.glass },
  solid: { backgroundColor: colors.card, ...shadows.card },
  inset: { margin: 9, backgroundColor: colors.card, ...shadows.floating },
});
