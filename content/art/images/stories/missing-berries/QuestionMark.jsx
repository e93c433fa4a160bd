import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** The origin is its dot; 110 units high. */
export function QuestionMark(transform) {
  const outline = 'M-26-74C-26-112 34-110 30-74C28-54 0-54 0-32M0 0h.1';
  return (
    <Transform {...transform}>
      <StrokedPath d={outline} color="#FFFFFF" width={30} />
      <StrokedPath d={outline} color={PALETTE.red} width={18} />
    </Transform>
  );
}
