import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

export function useLayoutSize() {
  const { width, height } = useWindowDimensions();
  return {
    isCompact: height < sizes.compactWindowHeight,
    isTablet: width >= sizes.tabletWindowWidth,
    contentWidth: Math.min(width, sizes.maxContentWidth),
  };
}

/** Returns the text variant of read-along captions for this screen size. */
export function useCaptionVariant() {
  const { isCompact, isTablet } = useLayoutSize();
  if (isCompact) {
    return 'captionCompact';
  }
  return isTablet ? 'captionLarge' : 'caption';
}
