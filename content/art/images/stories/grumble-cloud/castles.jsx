import { Seashell } from '../../../props/Seashell.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const BATTLEMENT = 'M-40 8L-48-4V-40H-27V-24H-11V-40H11V-24H27V-40H48V-4L40 8Z';

/** Origin at bottom center; 96 units wide. `height` excludes the 40-unit battlement. */
export function SandTower({ height, color = PALETTE.castle, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d={`M-48 0L-37 ${-height}H37L48 0Q0 10-48 0Z`}
        fill={color}
        lightOffset={[-16, 0]}
      >
        <StrokedPath
          d={`M-40 ${10 - height}H40M-28-22h20M6-38h20`}
          color={PALETTE.castleShade}
          width={6}
        />
      </ShadedPath>
      <Transform y={-height}>
        <ShadedPath d={BATTLEMENT} fill={lightenColor(color, 0.08)} lightOffset={[-7, -5]} />
        <path d="M-11 62V40A11 11 0 0 1 11 40V62Z" fill={PALETTE.doorway} />
      </Transform>
    </Transform>
  );
}

/** Origin at the base of the pole; 140 units high. */
export function CastleFlag(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-138Q30-150 56-130Q80-114 112-120Q84-84 50-88Q24-90 0-76Z"
        fill={PALETTE.coral}
        lightOffset={[0, -8]}
      />
      <StrokedPath d="M0 0V-140" color={PALETTE.doorway} width={9} />
    </Transform>
  );
}

function Gatehouse({ width }) {
  return (
    <g>
      <ShadedBox y={-56} width={width} height={116} radius={10} fill={PALETTE.castleLight} />
      <path d="M-32 2V-44A32 32 0 0 1 32-44V2Z" fill={PALETTE.doorway} />
      <StrokedPath
        d="M-43-6V-44A43 43 0 0 1 43-44V-6"
        color="#FFFFFF"
        width={12}
        strokeDasharray="0.1 19"
      />
    </g>
  );
}

/** Five towers. Origin at bottom center; 500 units wide and 360 high. */
export function GrandCastle(transform) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={275} ry={30} fill="#EDB261" />
      <SandTower y={-90} height={185} scale={1.2} />
      <SandTower x={-100} y={-60} height={150} scale={0.9} color="#F0AA48" />
      <SandTower x={100} y={-60} height={150} scale={0.9} color="#F0AA48" />
      <Gatehouse width={330} />
      <SandTower x={-190} y={4} height={120} />
      <SandTower x={190} y={4} height={120} />
      <Seashell x={-96} y={-34} scale={0.26} />
      <Seashell x={96} y={-34} scale={0.26} color="#6FEBD6" />
      <Seashell y={-160} scale={0.24} color="#CDB0FF" />
    </Transform>
  );
}

/** Origin at bottom center; 330 units wide and 270 high. */
export function CrabCastle({ hasFallenTower, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={190} ry={24} fill="#EDB261" />
      <SandTower y={-70} height={100} scale={1.45} />
      <Gatehouse width={190} />
      <CastleFlag x={116} y={-140} scale={0.5} />
      <SandTower x={116} y={4} height={116} />
      {hasFallenTower ? (
        <SandLump x={-110} y={6} scale={0.36} />
      ) : (
        <SandTower x={-116} y={4} height={116} />
      )}
    </Transform>
  );
}

/** Origin at bottom center; 420 units wide and 160 high. */
export function SandLump(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-200 4Q-226-20-176-36C-170-100-120-104-94-92C-80-180 40-180 66-106C120-124 156-84 160-42Q230-24 200 4Q0 34-200 4Z"
        fill="#DE9F4E"
        lightOffset={[-20, -12]}
      >
        <StrokedPath
          d="M-94-92Q-100-50-76-44M66-106Q76-70 56-56M-150-24Q-130-10-104-18"
          color="#BF7C36"
          width={8}
        />
        <path d="M-36 20Q-44-40-8-36Q30-30 36 20Z" fill={PALETTE.doorway} />
        <Gloss d="M-62-118Q-44-142-14-144M-152-58Q-146-78-128-82" />
      </ShadedPath>
    </Transform>
  );
}

export function SandSpray(scatter) {
  return (
    <Scatter count={22} scaleRange={[0.4, 1.3]} {...scatter}>
      {(index) => <circle r={10} fill={index % 2 ? PALETTE.castleShade : PALETTE.castleLight} />}
    </Scatter>
  );
}
