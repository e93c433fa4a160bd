import { createEllipsePath } from '../../../characters/geometry.js';
import { Clip } from '../../../characters/parts/Clip.jsx';
import { BrushCup } from '../../../props/BrushCup.jsx';
import { MintyTube } from '../../../props/MintyTube.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { Bunting } from '../../../scenery/Bunting.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { LeafSprig } from '../../../scenery/LeafSprig.jsx';
import { PoplarTree } from '../../../scenery/PoplarTree.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { LogEnd } from './Lodge.jsx';
import { PALETTE, SKIES } from './palette.js';

const WINDOW_PANE = createEllipsePath(0, 0, 150);

/** A porthole of radius 150, centered on the origin. `children` are on the far bank. */
export function RiverWindow({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <Clip d={WINDOW_PANE}>
        <GradientPath d={WINDOW_PANE} colors={SKIES.morning} />
        <Cloud x={70} y={-70} scale={0.4} />
        <ellipse cy={80} rx={240} ry={56} fill="#7FD877" />
        <PoplarTree x={-70} y={50} scale={0.55} />
        <Water area={[-150, 70, 300, 90]} />
        {children}
      </Clip>
      <StrokedPath d={WINDOW_PANE} color={PALETTE.log} width={26} />
      <circle r={138} fill="none" stroke={PALETTE.logEnd} strokeWidth={7} />
    </Transform>
  );
}

/** Origin at bottom center; 300 units high. */
export function PottedPlant(transform) {
  return (
    <Transform {...transform}>
      {[-26, 30, 2].map((rotation) => (
        <LeafSprig key={rotation} y={-70} scale={0.7} rotation={rotation} />
      ))}
      <ShadedPath d="M-62-84H62L46 0H-46Z" fill={PALETTE.pink} />
      <ShadedBox y={-84} width={144} height={28} radius={12} fill={PALETTE.towels[0]} />
    </Transform>
  );
}

/** The origin is the center of the board, which is 240 units wide. */
export function SupplyShelf(transform) {
  return (
    <Transform {...transform}>
      <MintyTube x={10} scale={0.42} />
      <BrushCup x={80} scale={0.6} />
      <StrokedPath d="M-80 14V40M80 14V40" color={darkenColor(PALETTE.log)} width={14} />
      <ShadedBox y={10} width={240} height={20} radius={10} fill={PALETTE.log} />
    </Transform>
  );
}

export function ToothPoster(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-40-80L0-116L40-80" color={PALETTE.log} />
      <ShadedBox width={144} height={170} radius={14} fill={PALETTE.log} />
      <rect x={-60} y={-73} width={120} height={146} rx={8} fill="#FFB8D0" />
      <Tooth y={50} scale={0.58} expression="joy" />
    </Transform>
  );
}

/** Paneled walls under a log beam, and a tiled floor from `floorY` down. */
export function Clinic({ floorY }) {
  return (
    <g>
      <GradientPath d="M0 0H1200V900H0Z" colors={['#8FDDDA', PALETTE.wall, '#E6FBEA']} />
      <GridRepeat x={50} columnCount={12} step={[100, 0]}>
        <StrokedPath d={`M0 0V${floorY}`} color={PALETTE.wallLine} width={5} />
      </GridRepeat>
      <rect y={floorY - 130} width={1200} height={130} fill={PALETTE.wainscot} />
      <GridRepeat y={floorY - 96} columnCount={16} rowCount={2} step={[80, 40]} stagger={-40}>
        <Gloss d="M0 0Q40 34 80 0" width={5} opacity={0.3} />
      </GridRepeat>
      <rect y={floorY} width={1200} height={900} fill={PALETTE.floor} />
      <GridRepeat y={floorY} columnCount={8} rowCount={7} step={[180, 64]}>
        <path d="M0 0L90 32L0 64L-90 32Z" fill={PALETTE.floorTile} />
      </GridRepeat>
      <StrokedPath d={`M0 ${floorY - 130}H1200M0 ${floorY}H1200`} color={PALETTE.log} width={14} />
      <Bunting start={[100, 60]} end={[600, 60]} sag={36} scale={0.7} />
      <Bunting start={[600, 60]} end={[1100, 60]} sag={36} scale={0.7} />
      <ShadedBox x={600} y={20} width={1300} height={80} fill={PALETTE.log} />
      <GridRepeat x={100} y={52} columnCount={5} step={[250, 0]}>
        <LogEnd scale={1.5} />
      </GridRepeat>
    </g>
  );
}
