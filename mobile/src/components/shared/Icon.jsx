import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { getIconPath } from '../../catalog/assets';
import { colors } from '../../theme';

/** A decorative Material Design icon from content/iconNames.json. The control around it carries the label. */
export function Icon({ name, size = 24, color = colors.primary }) {
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 24 24" width={size} height={size}>
        <Path d={getIconPath(name)} fill={color} />
      </Svg>
    </View>
  );
}
