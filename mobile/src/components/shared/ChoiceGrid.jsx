import { useWindowDimensions } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { Grid } from './Grid';
import { Children } from 'react';

const MIN_COLUMN_COUNT = 2;

/** A full-width Grid of ChoiceTiles. Larger text gets fewer columns, so that labels stay whole. */
export function ChoiceGrid({ minTileWidth, ...gridProps }) {
  const { fontScale } = useWindowDimensions();
  const { contentWidth, scale } = useLayoutSize();
  const availableWidth = contentWidth - 2 * spacing.md;
  const tileWidth = minTileWidth * scale * Math.max(fontScale, 1);
  const maxColumnCount = Math.max(Math.floor(availableWidth / tileWidth), MIN_COLUMN_COUNT);
  const tileCount = Children.toArray(gridProps.children).length;
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  // A single tile in the last row is avoided by spreading the tiles evenly.
  const columnCount =
    tileCount % maxColumnCount === 1 ? Math.ceil(tileCount / rowCount) : maxColumnCount;
  return <Grid columnCount={columnCount} gap={spacing.sm} {...gridProps} />;
}
