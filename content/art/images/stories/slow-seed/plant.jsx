import { sampleCurve } from '../../../characters/geometry.js';
import { Tube } from '../../../characters/parts/Tube.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const LOBE = 'M0 0L-56-72C-84-116-44-146-14-144Q-4-146 0-154Q4-146 14-144C44-146 84-116 56-72Z';

/** Centered on the origin; 100 units wide and 140 tall. */
export function Seed({ expression = 'asleep', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-76C30-60 52-14 52 18C52 80-52 80-52 18C-52-14-30-60 0-76Z"
        fill={COLORS.cream}
        lightOffset={[-7, -7]}
      >
        <Symmetric>
          <path
            d="M2-78Q62-10 34 66L24 68Q46-6 2-78ZM0-78Q12-40 0-12Z"
            fill={COLORS.plum}
            stroke={COLORS.plum}
            strokeWidth={3}
          />
        </Symmetric>
      </ShadedPath>
      <PropFace expression={expression} y={16} scale={0.74} />
    </Transform>
  );
}

/** Points up from its stalk at the origin; 110 units wide and 140 long. */
export function HeartLeaf({ color = PALETTE.leaf, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-46C-22-8-72-34-54-78C-42-104-14-114 0-140C14-114 42-104 54-78C72-34 22-8 0-46Z"
        fill={color}
        lightOffset={[-7, -5]}
      />
      <StrokedPath
        d="M0-46V-114M0-58L-30-68M0-58L30-68M0-82L-16-94M0-82L16-94"
        color={lightenColor(color, 0.4)}
        width={3}
      />
      <StrokedPath d="M0 0V-46" color={PALETTE.vine} width={6} />
    </Transform>
  );
}

/** Points up from the origin; 150 units tall. */
export function Bud(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-76} radius={140} color="#FFFFFF" opacity={0.55} />
      <ShadedPath d="M0 0C-62-30-44-104 4-152C40-104 62-30 0 0Z" fill="#FFFFFF" shadeOpacity={0.12}>
        <StrokedPath
          d="M4-150Q14-90-38-54M22-120Q26-60-22-22M38-80Q30-40 4-14"
          color={COLORS.lilac}
          width={3.5}
        />
      </ShadedPath>
      <ShadedPath
        d="M0 8Q-40-4-40-48Q-18-40-12-24L0-50L12-24Q18-40 40-48Q40-4 0 8Z"
        fill={PALETTE.leaf}
        lightOffset={[-5, -5]}
      />
    </Transform>
  );
}

/** The open moonflower, centered on the origin, with radius 150. */
export function Bloom(transform) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={5} rotation={36} scale={0.94}>
        <path d={LOBE} fill="#D5D2FF" />
      </RadialRepeat>
      <RadialRepeat count={5}>
        <GradientPath d={LOBE} colors={['#FFFFFF', '#FFFFFF', '#DDE3FF']} />
        <path d="M-16-30L0-140L16-30Z" fill="#FFF3B8" />
        <StrokedPath d="M-26-36L-54-73" color="#D5D2FF" width={2.5} />
      </RadialRepeat>
      <RadialRepeat count={10} rotation={18}>
        <circle cy={-54} r={4.5} fill={COLORS.gold} />
      </RadialRepeat>
      <ShadedOval rx={43} fill={COLORS.lemon} shadeOpacity={0.07} />
      <PropFace expression="joy" y={-4} scale={0.92} />
    </Transform>
  );
}

/** A stem through `points` (3 to 5 [x, y] pairs) with alternating leaves that shrink toward the tip. */
export function Vine({
  points,
  leafCount,
  leafScaleRange: [rootScale, tipScale],
  color = PALETTE.leaf,
}) {
  return (
    <g>
      {Array.from({ length: leafCount }, (_, index) => {
        const t = (index + 0.9) / (leafCount + 0.8);
        const {
          point: [x, y],
          heading,
        } = sampleCurve(points, t);
        return (
          <Transform
            key={index}
            x={x}
            y={y}
            rotation={heading + 90}
            scale={rootScale + (tipScale - rootScale) * t}
            isMirrored={index % 2 === 1}
          >
            {index % 3 === 1 && (
              <StrokedPath
                d="M0 0C-30 0-70-10-66-40C-60-62-34-50-44-34"
                color={COLORS.lime}
                width={5}
              />
            )}
            <HeartLeaf
              rotation={66 + (index % 3) * 12}
              color={index % 3 ? color : lightenColor(color, 0.14)}
            />
          </Transform>
        );
      })}
      <Tube points={points} radii={[10 * rootScale, 9 * tipScale]} color={PALETTE.vine} />
    </g>
  );
}
