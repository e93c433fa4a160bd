import { Tooth } from '../../../props/Tooth.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { LightRays } from '../../../scenery/LightRays.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const LIFT_SEGMENT_COUNT = 3;

function ScissorLift({ height }) {
  const step = (height - 60) / LIFT_SEGMENT_COUNT;
  return (
    <g>
      <CastShadow y={height + 6} radius={180} />
      <GridRepeat y={44} rowCount={LIFT_SEGMENT_COUNT} step={[0, step]}>
        <StrokedPath d={`M62 0L-62 ${step}`} color={PALETTE.darkSteel} width={18} />
        <StrokedPath d={`M-62 0L62 ${step}`} color={PALETTE.steel} width={18} />
        <circle cy={step / 2} r={8} fill={COLORS.gold} />
      </GridRepeat>
      <ShadedBox y={height - 10} width={270} height={36} radius={18} fill={PALETTE.chair} />
    </g>
  );
}

/** `children` sit at the origin, `height` above the floor. The armrest ends at (230, -64). */
export function DentalChair({ height = 130, children, ...transform }) {
  return (
    <Transform {...transform}>
      <ScissorLift height={height} />
      <ShadedBox
        x={-64}
        y={-170}
        width={290}
        height={400}
        radius={100}
        rotation={-12}
        fill={PALETTE.chair}
      >
        <rect x={-120} y={-176} width={240} height={360} rx={80} fill={PALETTE.cushion} />
      </ShadedBox>
      <StrokedPath d="M160 10V-60" color={PALETTE.darkSteel} width={16} />
      <ShadedBox x={140} y={-64} width={190} height={32} radius={16} fill={COLORS.indigo} />
      <ShadedPath
        d="M-140-26H150Q196-26 220 14L252 70C266 106 216 126 196 94L166 50H-140C-194 50-194-26-140-26Z"
        fill={PALETTE.chair}
        lightOffset={[-6, -14]}
      >
        <StrokedPath d="M-140-10H150Q186-10 204 20L232 70" color={PALETTE.cushion} width={32} />
      </ShadedPath>
      {children}
    </Transform>
  );
}

/** Hangs from a jointed arm and shines down from the origin. */
export function DentalLamp(transform) {
  return (
    <Transform {...transform}>
      <LightRays length={760} opacity={0.55} />
      <StrokedPath d="M0-50L70-150L-20-380" color={PALETTE.darkSteel} width={18} />
      <circle cx={70} cy={-150} r={18} fill={COLORS.gold} />
      <Glow y={20} radius={200} color="#FFFBD0" opacity={1} />
      <ShadedPath d="M-90 0C-90-104 90-104 90 0Z" fill={PALETTE.pink} />
      <ellipse rx={90} ry={22} fill="#FFFBE0" />
    </Transform>
  );
}

/** The origin is the grip. The angled neck distinguishes it from a magnifying glass. */
export function HandMirror(transform) {
  return (
    <Transform scale={0.7} {...transform}>
      <StrokedPath d="M0 56V-104L18-136" color="#6673AB" width={13} />
      <Gloss d="M-2-40V-100" width={3} />
      <ShadedOval x={32} y={-160} rx={42} ry={37} rotation={30} fill="#6673AB" />
      <ShadedOval x={32} y={-160} rx={34} ry={29} rotation={30} fill="#7FD4FA">
        <Tooth x={10} y={19} scale={0.25} rotation={-30} />
      </ShadedOval>
    </Transform>
  );
}

/** A towel in the air, centered on the origin; 190 units wide. */
export function Towel({ colorIndex = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-94-34L-86 44M96-46L92 34"
        color={PALETTE.towels[colorIndex]}
        width={24}
        strokeDasharray="5 8"
        strokeLinecap="butt"
      />
      <ShadedPath
        d="M-90-38C-30-84 30 0 92-50L88 38C30 84-30 4-82 48Z"
        fill={PALETTE.towels[colorIndex]}
        lightOffset={[0, -10]}
      >
        <StrokedPath
          d="M-68-70L-60 60M-50-70L-42 60M68-60L64 70M50-60L46 70"
          color={PALETTE.towels[colorIndex === 1 ? 0 : 1]}
          width={8}
        />
      </ShadedPath>
    </Transform>
  );
}

/** Origin at bottom center; 230 units wide, with its top at y = -170. */
export function TowelCabinet({ towelCount = 6, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={130} />
      <ShadedBox y={-80} width={210} height={160} radius={16} fill="#FFD166">
        <StrokedPath d="M-105 4H105M-20-32H20M-20 40H20" color={PALETTE.log} width={9} />
      </ShadedBox>
      <ShadedBox y={-160} width={234} height={22} radius={11} fill={PALETTE.log} />
      <GridRepeat y={-186} rowCount={towelCount} step={[0, -30]} stagger={6}>
        {(index) => (
          <ShadedBox width={150} height={31} radius={15} fill={PALETTE.towels[index % 3]}>
            <StrokedPath
              d="M-50-20V20M-34-20V20"
              color={PALETTE.towels[index % 3 === 1 ? 0 : 1]}
              width={7}
            />
            <StrokedPath d="M0 0H80" color={COLORS.ink} width={3} opacity={0.2} />
          </ShadedBox>
        )}
      </GridRepeat>
    </Transform>
  );
}

/** The blast of a roar, which widens to the right of the origin; 800 units long. */
export function RoarGust(transform) {
  return (
    <Transform {...transform}>
      {[1, 0.72, 0.42].map((scale) => (
        <path
          key={scale}
          d="M0 0L760-340L730-230L850-180L770-90L890-20L770 50L850 150L730 190L760 300Z"
          transform={`scale(${scale})`}
          fill="#FFF6B0"
          opacity={0.95 - scale * 0.83}
        />
      ))}
      <StrokedPath
        d="M160-50Q184 0 160 46M204-72Q238 0 204 64M250-92Q292 0 250 82"
        color={COLORS.orange}
        width={11}
      />
      <MotionLines
        d="M300-120L520-220C590-256 540-310 510-270M300 110L540 190C610 216 570 276 536 240M600-110L780-150M620 90L790 116"
        width={10}
        opacity={1}
      />
    </Transform>
  );
}
