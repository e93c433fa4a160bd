import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { Bunting } from '../../../scenery/Bunting.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Foliage } from '../../../scenery/Foliage.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const TRUNK =
  'M-150 640Q-84 600-80 480C-76 340-96 180-90 40C-170-60-330-130-440-330L-396-356C-300-220-190-170-80-130L-60-560H70L84-150C200-190 300-250 380-390L424-364C350-190 200-80 92 30C84 200 84 360 90 480Q96 600 170 640Q90 656 50 632Q10 664-40 636Q-90 656-150 640Z';
const CROWN = [
  { x: -430, y: -430, color: PALETTE.red },
  { x: 440, y: -440, color: PALETTE.red },
  { x: 0, y: -560, color: PALETTE.red },
  { x: -230, y: -470, color: PALETTE.orange },
  { x: 240, y: -500, color: PALETTE.gold },
  { x: -560, y: -560, color: PALETTE.gold },
  { x: 560, y: -330, color: PALETTE.orange },
];

function Tree() {
  return (
    <g>
      <ShadedPath d={TRUNK} fill={PALETTE.bark} lightOffset={[-30, -6]} shadeOpacity={0.2}>
        <StrokedPath
          d="M-50 120Q-40 200-48 270M30 170Q22 230 30 290M-30 440Q-26 520-50 590M44 450Q44 530 70 590M-200-110Q-290-170-340-240M210-130Q280-190 320-250"
          color={darkenColor(PALETTE.bark, 0.22)}
          width={8}
        />
        <ellipse cy={360} rx={30} ry={42} fill="#4E2B35" stroke="#A96E4E" strokeWidth={10} />
      </ShadedPath>
      {CROWN.map((cluster, index) => (
        <Foliage key={cluster.x} radiusX={200} radiusY={125} seed={index + 1} {...cluster} />
      ))}
    </g>
  );
}

/** Origin at bottom center; 490 units wide and 400 tall. */
export function Cabin() {
  return (
    <g>
      <ShadedPath
        d="M-170 0L-184-230L0-360L184-230L170 0Z"
        fill={PALETTE.wall}
        lightOffset={[-20, 0]}
      >
        <GridRepeat x={-138} columnCount={7} step={[46, 0]}>
          <StrokedPath d="M0 0V-360" color={darkenColor(PALETTE.wall, 0.14)} />
        </GridRepeat>
        <StrokedPath d="M-200-196L0-330L200-196" color={COLORS.ink} width={40} opacity={0.16} />
      </ShadedPath>
      <ArchedDoor x={84} scale={1.15} />
      <RoundWindow x={-84} y={-150} frameColor={PALETTE.rope} />
      <StrokedPath
        d="M-222-206Q-90-280 0-362Q90-280 222-206"
        color={darkenColor(PALETTE.roof, 0.2)}
        width={42}
        strokeDasharray="0 34"
      />
      <StrokedPath d="M-226-222Q-90-296 0-378Q90-296 226-222" color={PALETTE.roof} width={36} />
      <Gloss d="M-190-248Q-110-294-50-342" opacity={0.3} />
    </g>
  );
}

/** A rail that extends right from the origin, with its top at y = -96. */
export function PorchRail({ postCount, ...transform }) {
  const width = (postCount - 1) * 50;
  return (
    <Transform {...transform}>
      <GridRepeat y={-42} columnCount={postCount} step={[50, 0]}>
        <ShadedBox width={16} height={88} fill={darkenColor(PALETTE.plank, 0.1)} />
      </GridRepeat>
      <ShadedBox
        x={width / 2}
        y={-86}
        width={width + 44}
        height={20}
        radius={9}
        fill={PALETTE.plank}
      />
    </Transform>
  );
}

function Porch() {
  return (
    <g>
      <StrokedPath
        d="M-230 24L-70 170M230 24L70 170"
        color={darkenColor(PALETTE.plank, 0.24)}
        width={22}
      />
      <PorchRail x={200} postCount={3} />
      <GridRepeat x={-300} y={36} columnCount={16} step={[40, 0]}>
        <ShadedOval rx={20} fill={darkenColor(PALETTE.plank, 0.14)} />
      </GridRepeat>
      <ShadedBox y={11} width={670} height={30} radius={12} fill={PALETTE.plank} />
    </g>
  );
}

/** Origin at the center of the porch floor, which is 670 units wide. The roots are at y = 640. */
export function Treehouse(transform) {
  return (
    <Transform {...transform}>
      <CastShadow x={30} y={640} radius={280} />
      <Tree />
      <Cabin />
      <Porch />
      <Bunting start={[-60, 50]} end={[320, 44]} sag={40} count={6} scale={0.9} />
    </Transform>
  );
}
