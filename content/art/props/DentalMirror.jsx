import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Upright, 110 units wide and 230 tall. The glass is centered on (0, -176). */
export function DentalMirror({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-130V-84" color={COLORS.steel} width={13} />
      <ShadedBox y={-48} width={28} height={96} radius={14} fill={COLORS.purple}>
        <Gloss d="M-14-26H14M-14-14H14M-14-2H14" width={4} />
      </ShadedBox>
      <ShadedOval y={-176} rx={55} fill={COLORS.steel} />
      <ShadedOval y={-176} rx={44} fill="#B5ECFF" shadeOpacity={0.06}>
        <Gloss d="M-48 4L4-48" width={15} />
        <Gloss d="M8 48L48 8" />
      </ShadedOval>
      <PropFace expression={expression} y={-179} scale={0.95} />
    </Transform>
  );
}
