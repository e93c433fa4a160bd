import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';
import { InsectWing } from './InsectWing.jsx';

/** Faces right; 190 units wide and 190 tall. */
export function Bumblebee({ expression = 'grin', ...transform }) {
  return (
    <Transform {...transform}>
      <InsectWing x={-20} y={-104} rotation={-46} scale={0.92} />
      <InsectWing x={-12} y={-104} rotation={-6} color="#A5DFFF" />
      <path d="M-74-76L-98-64L-74-54Z" fill={COLORS.plum} stroke={COLORS.plum} strokeWidth="6" />
      <StrokedPath d="M-22-18L-26-2M14-16L12-2" color={COLORS.plum} width={8} />
      <Antennae x={44} y={-114} rotation={20} scale={0.9} />
      <ShadedOval y={-70} rx={84} ry={59} fill={COLORS.gold}>
        <StrokedPath d="M-6-62Q-30 0-6 62M-44-62Q-68 0-44 62" color={COLORS.plum} width={19} />
      </ShadedOval>
      <Gloss d="M12-116Q28-115 40-108" width={6} />
      <PropFace expression={expression} x={38} y={-74} scale={1.05} />
    </Transform>
  );
}
