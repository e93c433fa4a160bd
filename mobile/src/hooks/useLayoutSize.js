import { useWindowDimensions } from 'react-native';

import { sizes, tabletScale } from '../theme';

export function useLayoutSize() {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= sizes.tabletWindowWidth;
  return {
    isCompact: height < sizes.compactWindowHeight,
    isTablet,
    scale: isTablet ? tabletScale : 1,
    contentWidth: Math.min(width, sizes.maxContentWidth),
  };
}
