import { Sky } from '../../../scenery/Sky.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export const LIGHT_COLORS = ['#FF5FB0', '#4FE3FF', '#FFE05C', '#6FF0B8', '#FF9A5C'];
const ROW_DEPTHS = [0, 42, 98, 172, 270, 400, 570];
const COLUMN_COUNT = 14;

function FloorTile({ rowIndex, columnIndex }) {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ].map(([columnOffset, rowOffset]) => {
    const y = ROW_DEPTHS[rowIndex + rowOffset];
    return [600 + (columnIndex + columnOffset - COLUMN_COUNT / 2) * (110 + y * 0.42), y];
  });
  const isLit = (rowIndex + columnIndex) % 2 === 0;
  return (
    <polygon
      points={corners.join(' ')}
      fill={isLit ? LIGHT_COLORS[(columnIndex + rowIndex * 2) % LIGHT_COLORS.length] : '#6A2BC2'}
      stroke="#3B1482"
      strokeWidth={5}
    />
  );
}

/** A tiled wall with spots of light, above a dance floor that starts at `floorY`. */
export function DiscoBathroom({ floorY = 630, spotCount = 30, ...transform }) {
  return (
    <Transform {...transform}>
      <Sky colors={['#2A0D66', '#5B1CB0', '#A336D6']} horizonY={floorY} />
      <GridRepeat x={3} y={floorY - 800} columnCount={12} rowCount={8} step={[100, 100]}>
        <rect width={94} height={94} rx={12} fill="white" fillOpacity={0.07} />
      </GridRepeat>
      <Scatter
        area={[0, 0, 1200, floorY - 40]}
        count={spotCount}
        seed={floorY}
        scaleRange={[0.5, 1.2]}
      >
        {(index) => <LightSpot colorIndex={index} opacity={0.7} />}
      </Scatter>
      <Transform y={floorY}>
        {ROW_DEPTHS.slice(1).flatMap((depth, rowIndex) =>
          Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <FloorTile
              key={`${depth}-${columnIndex}`}
              rowIndex={rowIndex}
              columnIndex={columnIndex}
            />
          )),
        )}
        <Glow x={600} y={70} radius={800} radiusY={240} color="#FFD6FA" />
        <StrokedPath d="M0 0H1200" color="#FFC2F2" width={8} />
      </Transform>
    </Transform>
  );
}

export function LightSpot({ colorIndex, ...transform }) {
  const color = LIGHT_COLORS[colorIndex % LIGHT_COLORS.length];
  return (
    <Transform {...transform}>
      <Glow radius={38} color={color} />
      <circle r={15} fill={color} />
    </Transform>
  );
}
