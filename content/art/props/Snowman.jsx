import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { KnitHat } from './KnitHat.jsx';

const SNOW_COLOR = '#DCEFFF';

/** 200 units wide and 240 tall. */
export function Snowman({ expression = 'happy', hasScarf = true, ...transform }) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath d="M54-72L96-102M80-91L82-112M80-91L100-84" color={COLORS.brown} width={7} />
      </Symmetric>
      <ShadedOval y={-55} rx={68} ry={55} fill={SNOW_COLOR} />
      <ShadedOval y={-138} rx={53} ry={46} fill={SNOW_COLOR} />
      <PolkaDots points="-4,-62 -4,-36" radius={7} color={COLORS.plum} />
      {hasScarf && (
        <g>
          <ShadedBox x={32} y={-72} width={24} height={52} rotation={-12} fill={COLORS.crimson}>
            <Gloss d="M-12 4H12M-12 15H12" width={4} />
          </ShadedBox>
          <StrokedPath d="M-42-102Q0-82 42-102" color={COLORS.red} width={19} />
        </g>
      )}
      <KnitHat x={-6} y={-160} rotation={-10} />
      <PropFace expression={expression} y={-136} scale={1.1} />
      <path
        d="M-1-136L15-127L-2-128Q-6-132-1-136Z"
        fill={COLORS.orange}
        stroke={COLORS.orange}
        strokeWidth="2"
      />
    </Transform>
  );
}
