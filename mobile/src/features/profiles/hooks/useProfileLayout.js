import { useWindowDimensions } from 'react-native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';

/** Puts the cards side by side. A phone lists 3 or more as horizontal cards, so that 3 fit unscrolled. */
export function useProfileLayout(profileCount) {
  const { height } = useWindowDimensions();
  const { contentWidth, isTablet } = useLayoutSize();
  if (!isTablet && profileCount >= 3) {
    return { isHorizontal: true, columnCount: 1, pictureSize: height / 6 };
  }
  const columnCount = Math.min(profileCount, 3);
  return {
    isHorizontal: false,
    columnCount,
    pictureSize: Math.min((contentWidth * 0.88) / columnCount, height * 0.32),
  };
}
