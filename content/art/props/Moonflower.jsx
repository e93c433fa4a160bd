import { Gloss } from '../shared/Gloss.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { PlumpLeaf } from './PlumpLeaf.jsx';

const PETAL_OUTLINE = 'M0 0C-48-24-40-62-3-84Q0-86 3-84C40-62 48-24 0 0Z';

function Bloom({ expression }) {
  return (
    <g>
      <RadialRepeat count={6} rotation={30}>
        <GradientPath d={PETAL_OUTLINE} colors={['#B98CFF', COLORS.indigo]} />
      </RadialRepeat>
      <RadialRepeat count={6} scale={0.94}>
        <GradientPath
          d={PETAL_OUTLINE}
          colors={['#FBF7FF', '#E3D2FF', '#8FB4FF']}
          transform="scale(0.8 1)"
        />
        <Gloss d="M0-46V-66" width={4} opacity={0.9} />
      </RadialRepeat>
      <RadialRepeat count={12}>
        <circle cy="-39" r="3" fill={COLORS.gold} />
      </RadialRepeat>
      <ShadedOval rx={33} fill={COLORS.lemon} shadeOpacity={0.08} />
      <PropFace expression={expression} y={-3} scale={0.75} />
    </g>
  );
}

function Bud() {
  return (
    <Transform y={46}>
      <ShadedPath d={PETAL_OUTLINE} fill="#E3D2FF">
        <StrokedPath d="M0-84Q18-44-14-8" color="#B98CFF" />
      </ShadedPath>
      <Symmetric>
        <PlumpLeaf y={4} rotation={38} scale={0.5} color={COLORS.mint} />
      </Symmetric>
    </Transform>
  );
}

/** 170 units wide and 236 tall. The bloom is centered on (0, -150). */
export function Moonflower({ isClosed, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-4Q-10-50 0-110" color={COLORS.pine} width={10} />
      <PlumpLeaf x={-3} y={-14} rotation={-62} scale={0.85} color={COLORS.mint} />
      <PlumpLeaf x={-2} y={-22} rotation={64} scale={0.9} color={COLORS.mint} />
      <Transform y={-150}>{isClosed ? <Bud /> : <Bloom expression={expression} />}</Transform>
    </Transform>
  );
}
