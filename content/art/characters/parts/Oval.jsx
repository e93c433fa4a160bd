/** An ellipse that rotates around its own center; a circle without `ry`. */
export function Oval({ x = 0, y = 0, rx, ry = rx, rotation = 0, ...paint }) {
  return (
    <ellipse rx={rx} ry={ry} transform={`translate(${x} ${y}) rotate(${rotation})`} {...paint} />
  );
}
