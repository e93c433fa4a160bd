import { Transform } from './Transform.jsx';

/**
 * Repeats `children` (an element, or a function of the index) in a grid that starts at (x, y).
 * `step` is [horizontal, vertical]; odd rows are offset by `stagger`.
 */
export function GridRepeat({
  x = 0,
  y = 0,
  columnCount = 1,
  rowCount = 1,
  step,
  stagger = 0,
  children,
}) {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const left = x + (index % columnCount) * step[0] + (rowIndex % 2) * stagger;
    return (
      <Transform key={index} x={left} y={y + rowIndex * step[1]}>
        {typeof children === 'function' ? children(index) : children}
      </Transform>
    );
  });
}
