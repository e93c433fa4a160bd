import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { getIconPath } from '../../catalog/assets';
import { colors } from '../../theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** A decorative Material Design icon from content/iconNames.json. The control around it carries the label. */
export function Icon({ name, size = 24, color = colors.primary }) {
  const scaledSize = size * useLayoutSize().scale;
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 24 24" width={scaledSize} height={scaledSize}>
        <Path d={getIconPath(name)} fill={color} />
      </Svg>
    </View>
  );
}
