import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { colors } from '../../theme';

/** A decorative Material Design glyph. The control around it carries the label. */
export function Icon({ name, size = 24, color = colors.primary }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
