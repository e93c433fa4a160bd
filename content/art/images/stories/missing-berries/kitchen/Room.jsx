import { Bumblebee } from '../../../../props/Bumblebee.jsx';
import { InteriorWall } from '../../../../scenery/InteriorWall.jsx';
import { LeafSprig } from '../../../../scenery/LeafSprig.jsx';
import { Gloss } from '../../../../shared/Gloss.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { PALETTE } from '../palette.js';

const TILE_COLUMNS = Array.from({ length: 24 }, (_, index) => index - 12);
const TILE_ROWS = Array.from({ length: 9 }, (_, index) => index);
const VANISHING_HEIGHT = 520;
const ROW_GROWTH = 1.1;

function buildTilePath(column, row) {
  const projectPoint = (columnOffset, rowOffset) => {
    const scale = ROW_GROWTH ** (row + rowOffset);
    return `${(column + columnOffset) * 110 * scale} ${VANISHING_HEIGHT * (scale - 1)}`;
  };
  return `M${projectPoint(0, 0)}L${projectPoint(1, 0)}L${projectPoint(1, 1)}L${projectPoint(0, 1)}Z`;
}

const DARK_TILES = TILE_ROWS.flatMap((row) =>
  TILE_COLUMNS.filter((column) => (column + row) % 2 === 0).map((column) =>
    buildTilePath(column, row),
  ),
).join('');

/** The kitchen's wall, and from `floorY` a tiled floor that converges on `vanishingX`. */
export function Room({ floorY, vanishingX = 600 }) {
  return (
    <g>
      <rect width={1200} height={900} fill={PALETTE.cream} />
      <path d={DARK_TILES} transform={`translate(${vanishingX} ${floorY})`} fill={PALETTE.tile} />
      <Glow x={600} y={floorY} radius={1400} radiusY={90} color={PALETTE.shade} opacity={0.3} />
      <InteriorWall color={PALETTE.wall} panelColor={PALETTE.panel} floorY={floorY} />
    </g>
  );
}

/** A ceiling beam with herbs and pans hanging at the given x positions. */
export function Beam({ herbPositions, panPositions = [] }) {
  return (
    <g>
      {herbPositions.map((x) => (
        <Transform key={x} x={x} y={56}>
          <LeafSprig rotation={164} scale={0.42} color="#3F9460" />
          <LeafSprig rotation={196} scale={0.42} color="#3F9460" />
          <LeafSprig y={-10} rotation={180} scale={0.55} color="#62B56E" />
          <ShadedBox y={16} width={26} height={12} fill={PALETTE.red} />
        </Transform>
      ))}
      {panPositions.map((x, index) => (
        <Transform key={x} x={x} y={40} scale={1 - (index % 2) * 0.22}>
          <StrokedPath d="M0 0V70" color={PALETTE.shade} width={15} />
          <ShadedOval y={112} rx={52} fill="#E07B45">
            <circle r={38} fill="#F59C5E" />
            <Gloss d="M-26-6Q-22-22-8-26" />
          </ShadedOval>
        </Transform>
      ))}
      <ShadedPath d="M0 0H1200V70Q600 36 0 70Z" fill={PALETTE.darkWood} lightOffset={[0, -14]}>
        <StrokedPath
          d="M40 30H260M380 20H560M700 24H840M930 32H1150"
          color={PALETTE.wood}
          opacity={0.5}
        />
      </ShadedPath>
    </g>
  );
}

/** The detail to find on every page. */
export function KitchenBee(props) {
  return <Bumblebee scale={0.32} {...props} />;
}
