import { Transform } from '../../../shared/Transform.jsx';

const PALETTE = {
  W: '#FFFFFF',
  w: '#C9D6F5',
  K: '#1B1040',
  Y: '#FFD633',
  y: '#E89400',
  L: '#FFF3A8',
  R: '#FF4F6E',
  G: '#7BDB3A',
  g: '#3FA535',
  H: '#C2F56B',
  M: '#2FF0C8',
  m: '#00A896',
};

/**
 * Draws `bitmap`, whose whitespace-separated rows hold PALETTE keys, X for `color` and a period for
 * transparency. A pixel is one unit wide; the origin is at bottom center.
 */
export function PixelSprite({ bitmap, color, ...transform }) {
  const rows = bitmap.trim().split(/\s+/);
  const colors = { ...PALETTE, X: color };
  return (
    <Transform {...transform}>
      <g shapeRendering="crispEdges">
        {rows.flatMap((row, y) =>
          [...row].map(
            (key, x) =>
              key !== '.' && (
                <rect
                  key={`${x},${y}`}
                  x={x - row.length / 2}
                  y={y - rows.length}
                  width={1}
                  height={1}
                  fill={colors[key]}
                />
              ),
          ),
        )}
      </g>
    </Transform>
  );
}
