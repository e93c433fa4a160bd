import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** On a tripod, aimed at the upper right; 210 units wide and 210 tall. */
export function Telescope({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-84V-8" color={COLORS.bark} width={11} />
      <StrokedPath d="M-46-6L0-88L46-6" color={COLORS.brown} width={12} />
      <ShadedOval y={-90} rx={17} fill={COLORS.gold} />
      <Transform y={-132} rotation={-26}>
        <ShadedBox x={-92} width={26} height={28} fill={COLORS.gold} />
        <ShadedBox x={-64} width={44} height={44} fill={COLORS.indigo} />
        <ShadedOval x={88} rx={17} ry={33} fill={COLORS.sky} />
        <ShadedBox x={10} width={124} height={66} radius={10} fill="#B678FF" />
        <ShadedBox x={76} width={24} height={80} radius={9} fill={COLORS.gold} />
        <Gloss d="M-38-22H-18" width={5} />
        <PropFace expression={expression} x={10} y={-5} />
      </Transform>
    </Transform>
  );
}
