import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes } from '../../theme';
import { Touchable } from './Touchable';

/** The platform's switch inside a full-size touch target. */
export function Toggle({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.childTarget,
    minHeight: sizes.parentTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  indicator: { pointerEvents: 'none' },
});
