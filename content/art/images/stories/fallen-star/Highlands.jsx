import { Clip } from '../../../characters/parts/Clip.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { Flower } from '../../../scenery/Flower.jsx';
import { Mountain } from '../../../scenery/Mountain.jsx';
import { buildRidgePath } from '../../../scenery/outlines.js';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { Rock } from '../../../scenery/Rock.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { lightenColor, mixColors } from '../../../shared/mixColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE, SKIES } from './palette.js';

/** A starry sky above a hazy range whose base is at `horizonY`. */
export function Highlands({ sky, horizonY }) {
  const colors = SKIES[sky];
  const rangeColor = mixColors(colors.at(-1), PALETTE.slope, 0.6);
  return (
    <g>
      <Sky colors={colors} horizonY={horizonY - 60} />
      <StarField area={[0, 0, 1200, horizonY - 220]} seed={horizonY} />
      <GridRepeat x={40} y={horizonY} columnCount={5} step={[290, 0]}>
        {(index) => (
          <Mountain
            color={rangeColor}
            snowColor={mixColors(rangeColor, '#FFFFFF', 0.35)}
            scale={index % 2 ? 0.55 : 0.75}
            isMirrored={index % 3 === 0}
          />
        )}
      </GridRepeat>
      <rect y={horizonY - 1} width={1200} height={900} fill={rangeColor} />
    </g>
  );
}

/** A rocky slope with a trail along `ridge`, the y values of its top edge. */
export function Slope({ ridge }) {
  const edge = buildRidgePath(ridge, 1200);
  const outline = `${edge}V1000H0Z`;
  return (
    <g>
      <GradientPath d={outline} colors={[PALETTE.mountain, '#3A2585']} />
      <Clip d={outline}>
        <Scatter area={[0, 200, 1200, 720]} count={34} scaleRange={[0.25, 0.6]} maxRotation={12}>
          {(index) =>
            index % 3 ? (
              <Rock color={PALETTE.slope} />
            ) : (
              <Flower kind="lupine" scale={1.8} color="#C9A8FF" stemColor="#4F8FB0" />
            )
          }
        </Scatter>
        <StrokedPath d={edge} color="#4F329E" width={136} />
        <StrokedPath d={edge} color={PALETTE.trail} width={110} />
        <StrokedPath
          d={edge}
          color="#A87FD0"
          width={8}
          strokeDasharray="16 60 4 40"
          transform="translate(0 34)"
        />
      </Clip>
    </g>
  );
}

export function NightPine({ color = PALETTE.foreground, ...transform }) {
  return <PineTree color={color} trunkColor={color} {...transform} />;
}

/** The sea of clouds below the summit, from `y` down. */
export function CloudSea({ y, color }) {
  return (
    <GridRepeat x={-20} y={y} columnCount={5} rowCount={2} step={[300, 90]} stagger={130}>
      {(index) => (
        <Cloud
          color={index < 5 ? color : lightenColor(color, 0.12)}
          variant={index % 2}
          scale={1.4}
        />
      )}
    </GridRepeat>
  );
}

/** Origin at the center of the flat top, which is 340 units wide. */
export function Summit(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-420 260L-290 110L-240 90L-170-10Q0-44 170-10L230 70L290 100L420 260Z"
        fill={PALETTE.mountain}
        lightOffset={[-50, 0]}
        shadeOpacity={0.22}
      >
        <path
          d="M-260 70Q-190 100-150 56Q-110 110-50 62Q10 116 70 60Q130 100 170 54L260 70V-60H-260Z"
          fill="#F3EBFF"
        />
      </ShadedPath>
    </Transform>
  );
}
