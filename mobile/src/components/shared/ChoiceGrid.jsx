import { useWindowDimensions } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { Grid } from './Grid';

const MIN_COLUMN_COUNT = 2;

/** A full-width Grid of ChoiceTiles. Larger text gets fewer columns, so that labels stay whole. */
export function ChoiceGrid({ minTileWidth, ...gridProps }) {
  const { fontScale } = useWindowDimensions();
  const availableWidth = useLayoutSize().contentWidth - 2 * spacing.md;
  const columnCount = Math.floor(availableWidth / (minTileWidth * Math.max(fontScale, 1)));
  return (
    <Grid columnCount={Math.max(columnCount, MIN_COLUMN_COUNT)} gap={spacing.sm} {...gridProps} />
  );
}
