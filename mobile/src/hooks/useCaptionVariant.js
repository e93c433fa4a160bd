import { useLayoutSize } from './useLayoutSize';

/** Returns the text variant of read-along captions for this screen size. */
export function useCaptionVariant() {
  const { isCompact, isTablet } = useLayoutSize();
  if (isCompact) {
    return 'captionCompact';
  }
  return isTablet ? 'captionLarge' : 'caption';
}
