import { buildScallopPath } from '../../../scenery/outlines.js';
import { ExpressiveFace } from '../../../shared/ExpressiveFace.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { darkenColor, mixColors } from '../../../shared/mixColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const CLOUD_OUTLINE = buildScallopPath({ radiusX: 270, radiusY: 112, lobeCount: 12, seed: 4 });

/** Centered on the origin; 560 units wide and 270 high. */
export function StormCloud({
  color = PALETTE.storm,
  expression = 'angry',
  faceY = 0,
  ...transform
}) {
  const highlightColor = mixColors(color, '#E4D8FF', 0.26);
  return (
    <Transform {...transform}>
      <path
        d={CLOUD_OUTLINE}
        transform="translate(0 4) scale(-1.1 1.02)"
        fill={darkenColor(color, 0.2)}
      />
      <ShadedPath d={CLOUD_OUTLINE} fill={color} lightOffset={[-10, -18]} shadeOpacity={0.25}>
        <path
          d={CLOUD_OUTLINE}
          transform="translate(-20 -14) scale(0.74 -0.78)"
          fill={highlightColor}
          opacity={0.7}
        />
      </ShadedPath>
      <Symmetric>
        <StrokedPath
          d="M130 52C190 76 232 30 208-2C188-24 156-4 170 18Q180 28 190 18"
          color={highlightColor}
          width={7}
        />
      </Symmetric>
      <ExpressiveFace y={faceY} scale={0.9} expression={expression} gaze={[0, 0.8]} />
    </Transform>
  );
}

/** Strikes down from the origin; 230 units long. */
export function LightningBolt(transform) {
  return (
    <Transform {...transform}>
      <Glow y={110} radius={170} color={PALETTE.lightning} />
      <path
        d="M-14 0H44L14 76H54L-34 230L-8 118H-50Z"
        fill="#FFF6B8"
        stroke={PALETTE.lightning}
        strokeWidth={10}
      />
    </Transform>
  );
}

/** The origin is the grip. The canopy is 660 units wide, with its rim `shaftLength` above it. */
export function BeachUmbrella({ shaftLength, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={`M0 ${-shaftLength - 150}V40C0 72-40 72-40 44`} color="#5B43C9" width={13} />
      <Transform y={-shaftLength}>
        <ellipse rx={322} ry={26} fill={darkenColor(PALETTE.coral, 0.3)} />
        <ShadedPath
          d="M-330 4C-280-180 280-180 330 4Q280-26 216 4Q150-30 76 4Q0-30-76 4Q-150-30-216 4Q-280-26-330 4Z"
          fill={PALETTE.coral}
          lightOffset={[-22, -4]}
        >
          <Symmetric>
            <path d="M0-138Q180-120 218 8H76Q64-90 0-138Z" fill={PALETTE.cream} />
          </Symmetric>
        </ShadedPath>
      </Transform>
    </Transform>
  );
}
