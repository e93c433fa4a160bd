import { useWindowDimensions } from 'react-native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { maxFontScales, spacing, textVariants } from '../../../theme';
import { HEADING_HEIGHT } from '../components/CollectionHeading';
import { useIsTextLarge } from './useIsTextLarge';

export const TILE_GAP = spacing.ms;
// Ten stickers and a status card of two cells, which fills the rows of 2, 3 or 4 columns.
const CELLS_PER_SET = 12;
const ART_FRACTION = 0.7;
const NAME_LINE_COUNT = 2;
const GEMS_AND_EDGE_HEIGHT = 28;

/** Returns the album's dimensions. They are computed, so that the list can jump to an unmounted set. */
export function useAlbumLayout() {
  const { contentWidth, isTablet, scale } = useLayoutSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.child);
  const phoneColumnCount = useIsTextLarge() ? 2 : 3;
  const columnCount = isTablet ? 4 : phoneColumnCount;
  const tileWidth = Math.floor((contentWidth - 2 * spacing.md + TILE_GAP) / columnCount) - TILE_GAP;
  const artSize = Math.round(tileWidth * ART_FRACTION);
  const nameHeight = Math.ceil(
    NAME_LINE_COUNT * textVariants.tileName.lineHeight * fontScale * scale,
  );
  const tileHeight = artSize + nameHeight + GEMS_AND_EDGE_HEIGHT;
  return {
    artSize,
    tileWidth,
    tileHeight,
    setHeight: HEADING_HEIGHT + (CELLS_PER_SET / columnCount) * (tileHeight + TILE_GAP),
  };
}
