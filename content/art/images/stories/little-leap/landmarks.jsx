import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { mixColors } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const PAD = 'M96 104L214 210A300 300 0 1 0 140 265Z';
const STONE =
  'M-214 120Q-226 70-184 44Q-176-6-110-22Q-20-44 90-26Q150-18 170 26Q226 60 216 120Q0 172-214 120Z';
const PETAL_ANGLES = [-84, 84, -60, 60, -34, 34, 0];

function Petal({ lightness, ...transform }) {
  return (
    <Transform {...transform}>
      <GradientPath
        d="M0 0C-52-26-42-100 0-140C42-100 52-26 0 0Z"
        colors={[
          mixColors(PALETTE.petal, '#FFFFFF', lightness),
          mixColors(PALETTE.petal, '#FFFFFF', lightness + 0.3),
        ]}
      />
    </Transform>
  );
}

/** Origin at its base; 280 units wide and 140 high. */
export function PinkLily(transform) {
  return (
    <Transform {...transform}>
      {PETAL_ANGLES.map((angle) => (
        <Petal key={angle} rotation={angle} lightness={(84 - Math.abs(angle)) / 280} />
      ))}
      <PolkaDots points="-24,-66 -9,-78 9,-78 24,-66 0,-58" radius={13} color="#FFC933" />
      <Symmetric>
        <Petal rotation={48} scale={0.72} lightness={0.5} />
      </Symmetric>
      <Petal y={4} scale={0.5} lightness={0.66} />
    </Transform>
  );
}

/** Centered on the origin; 600 units wide. `flattening` is 1 when it is seen from above. */
export function BigLilyPad({ flattening = 0.3, children, ...transform }) {
  return (
    <Transform {...transform}>
      <g transform={`translate(0 16) scale(1 ${flattening})`}>
        <circle
          r={336}
          fill="none"
          stroke={PALETTE.foam}
          strokeWidth={9}
          strokeDasharray="300 50"
          opacity={0.6}
        />
        <path d={PAD} fill={PALETTE.reed} />
      </g>
      <g transform={`scale(1 ${flattening})`}>
        <GradientPath d={PAD} colors={['#4FC96E', PALETTE.pad]} stroke="#9BE885" strokeWidth={12} />
        <RadialRepeat count={9} rotation={-2}>
          <StrokedPath
            d="M0 0V-250M0-150L30-204M0-150L-30-204"
            color="#9BE885"
            width={7}
            opacity={0.5}
          />
        </RadialRepeat>
      </g>
      {children}
    </Transform>
  );
}

export function DistantLilyPad(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-60} radius={480} radiusY={330} color="#FFFBD0" opacity={0.9} />
      <BigLilyPad flattening={0.24}>
        <PinkLily x={50} scale={1.45} />
      </BigLilyPad>
    </Transform>
  );
}

/** The origin is where Pip stands; 430 units wide, with the waterline at y = 130. */
export function JumpingStone(transform) {
  return (
    <Transform {...transform}>
      <ellipse cx={10} cy={138} rx={240} ry={44} fill={PALETTE.deepWater} opacity={0.3} />
      <ellipse
        cy={124}
        rx={240}
        ry={34}
        fill="none"
        stroke={PALETTE.foam}
        strokeWidth={7}
        opacity={0.7}
      />
      <ShadedPath d={STONE} fill={PALETTE.stone} lightOffset={[-30, -24]} shadeOpacity={0.2}>
        <path d="M-190 20Q-110 56-30 40Q60 56 130 10L150-50H-190Z" fill="#D0C5E6" />
        <StrokedPath d="M170 26L134 52L140 84M-10 146L4 112L-12 90" color="#9486B8" width={5} />
        <path d="M-230 10Q-160 0-150 44Q-112 54-130 86Q-110 124-160 140H-230Z" fill="#7FCF5C" />
        <PolkaDots points="60,88 88,70 -70,92" radius={7} color="#9486B8" />
      </ShadedPath>
    </Transform>
  );
}
