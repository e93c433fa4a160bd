import { Clip } from '../../../characters/parts/Clip.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { Flower } from '../../../scenery/Flower.jsx';
import { buildRidgePath } from '../../../scenery/outlines.js';
import { Sky } from '../../../scenery/Sky.jsx';
import { Sun } from '../../../scenery/Sun.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE, WEATHER } from './palette.js';

function CloudBank({ y, color }) {
  return (
    <g opacity={0.7}>
      <GridRepeat x={40} y={y - 18} columnCount={5} step={[285, 0]}>
        {(index) => <Cloud color={color} variant={index % 3} scale={index % 2 ? 0.8 : 1.15} />}
      </GridRepeat>
    </g>
  );
}

function Sand({ shore, colors }) {
  const shoreline = buildRidgePath(shore, 1200);
  const outline = `${shoreline}V900H0Z`;
  const top = Math.min(...shore);
  return (
    <g>
      <MotionLines
        d={shoreline}
        width={6}
        transform="translate(0 -40)"
        strokeDasharray="150 40 30 50"
        opacity={0.6}
      />
      <StrokedPath d={shoreline} color="#FFFFFF" width={26} />
      <GradientPath d={outline} colors={colors} />
      <Clip d={outline}>
        <StrokedPath d={shoreline} color={PALETTE.castleShade} width={84} opacity={0.22} />
        <Scatter area={[0, top + 50, 1200, 850 - top]} count={70} opacity={0.4}>
          {(index) =>
            index % 4 ? (
              <circle r={4} fill={index % 2 ? PALETTE.castleShade : '#FFFFFF'} />
            ) : (
              <StrokedPath d="M-40 0Q-20-10 0 0T40 0" color={PALETTE.castleShade} />
            )
          }
        </Scatter>
      </Clip>
      <StrokedPath d={shoreline} color="#FFFFFF" width={24} strokeDasharray="46 22 10 20" />
    </g>
  );
}

/** Sky, sea and sand. `shore` lists the waterline's y values; `children` stand in the sea. */
export function Beach({ weather, horizonY, shore, sun, children }) {
  const { sky, cloud, sea, sand } = WEATHER[weather];
  return (
    <g>
      <Sky colors={sky} horizonY={horizonY} />
      {sun && <Sun {...sun} />}
      <CloudBank y={horizonY} color={cloud} />
      <Water area={[0, horizonY, 1200, Math.max(...shore) - horizonY + 10]} colors={sea} />
      {children}
      <Sand shore={shore} colors={sand} />
    </g>
  );
}

const BLADE_ROTATIONS = [-34, 48, -14, 30, 2, 64, 16];

function GrassClump({ color, ...transform }) {
  return (
    <Transform {...transform}>
      {BLADE_ROTATIONS.map((rotation, index) => (
        <path
          key={rotation}
          d="M-14 0Q-26-150 40-260Q6-140 16 0Z"
          transform={`rotate(${rotation}) scale(${1 - (index % 3) * 0.14})`}
          fill={index % 2 ? color : darkenColor(color, 0.16)}
        />
      ))}
      <Flower x={70} y={-20} rotation={12} scale={1.1} color="#FF9EC4" stemColor={color} />
    </Transform>
  );
}

/** Frames both bottom corners. */
export function DuneGrass({ color = '#27AE8B', scale = 1 }) {
  return (
    <g>
      <GrassClump x={20} y={930} scale={scale * 1.1} color={color} />
      <GrassClump x={1190} y={935} scale={scale * 0.9} color={color} isMirrored />
    </g>
  );
}
