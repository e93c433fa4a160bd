/** Moves the children's origin to (x, y), then rotates (degrees), scales and mirrors around it. */
export function Transform({
  x = 0,
  y = 0,
  rotation = 0,
  scale = 1,
  isMirrored,
  opacity,
  children,
}) {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <g
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}
      opacity={opacity}
    >
      {children}
    </g>
  );
}
