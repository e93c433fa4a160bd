import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { Icon } from './Icon';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** A filled circle with a check, or an empty ring when `isChecked` is false. */
export function CheckMark({ size = 28, isChecked = true }) {
  const diameter = size * useLayoutSize().scale;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter },
        isChecked ? styles.checked : styles.unchecked,
      ]}
    >
      {isChecked && <Icon name="check-bold" size={size * 0.65} color={colors.textOnDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.mintDark },
  unchecked: { borderWidth: 2, borderColor: colors.outline },
});
