/** Scales and centers the children's `bounds` ("x y width height") inside a square with a margin. */
export function FittedArt({ bounds, size, margin, children }) {
  const innerSize = size - 2 * margin;
  return (
    <svg
      x={margin}
      y={margin}
      width={innerSize}
      height={innerSize}
      viewBox={bounds}
      overflow="visible"
    >
      {children}
    </svg>
  );
}
