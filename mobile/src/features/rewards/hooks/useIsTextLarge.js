import { useWindowDimensions } from 'react-native';

// Above this scale, the longest names no longer fit a third of a 360 dp screen.
const MAX_STANDARD_FONT_SCALE = 1.1;

export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_STANDARD_FONT_SCALE;
}
