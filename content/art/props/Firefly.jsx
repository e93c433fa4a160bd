import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';
import { InsectWing } from './InsectWing.jsx';

/** Faces right; 190 units wide and 190 tall. The light is centered on (-42, -48). */
export function Firefly({ expression = 'grin', ...transform }) {
  return (
    <Transform {...transform}>
      <InsectWing x={6} y={-86} rotation={-66} />
      <InsectWing x={8} y={-90} rotation={-26} color="#D9C8FF" />
      <circle cx="-42" cy="-48" r="48" fill={COLORS.gold} />
      <circle cx="-44" cy="-48" r="38" fill={COLORS.lemon} />
      <circle cx="-47" cy="-46" r="23" fill="#FFFCE3" />
      <StrokedPath d="M12-50Q16-34 26-32M30-62Q38-48 48-48" color={COLORS.plum} width={7} />
      <ShadedOval x={4} y={-74} rx={32} ry={37} rotation={-30} fill={COLORS.indigo}>
        <StrokedPath d="M-6-40Q-22 0-6 40" color={COLORS.lilac} width={7} />
      </ShadedOval>
      <Transform x={52} y={-108} rotation={10}>
        <Antennae y={-38} tipColor={COLORS.gold} />
        <ShadedOval rx={47} ry={43} fill={COLORS.purple}>
          <path
            d="M0-16C-20-38-46-18-42 12Q-34 46 0 46Q34 46 42 12C46-18 20-38 0-16Z"
            fill={COLORS.cream}
          />
        </ShadedOval>
        <PropFace expression={expression} y={4} scale={0.92} />
      </Transform>
    </Transform>
  );
}
