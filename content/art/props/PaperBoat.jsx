import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 220 units wide and 180 tall. */
export function PaperBoat({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0-178L36-166L0-152Z" fill={COLORS.red} stroke={COLORS.red} strokeWidth="4" />
      <StrokedPath d="M0-130V-180" color={COLORS.brown} width={5} />
      <path d="M-108-90L0-78L108-90L60-30H-60Z" fill={COLORS.amber} />
      <path d="M0-146L62-60H-62Z" fill={COLORS.lemon} />
      <path d="M0-146L62-60H0Z" fill={COLORS.gold} />
      <path d="M-108-88L0-66L108-88L62 0H-62Z" fill="#FFD84D" stroke="#FFD84D" strokeWidth="6" />
      <Symmetric>
        <path d="M110-88L64 2H40Z" fill="#FFB81A" />
      </Symmetric>
      <PropFace expression={expression} y={-42} scale={1.1} />
    </Transform>
  );
}
