import { COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Three rising letters Z centered on the origin, 190 units wide. */
export function SleepLetters(transform) {
  const letters = 'M-88 50H-60L-88 84H-60M-34-6H6L-34 42H6M32-84H86L32-24H86';
  return (
    <Transform {...transform}>
      <StrokedPath d={letters} color={COLORS.indigo} width={16} transform="translate(0 6)" />
      <StrokedPath d={letters} color="#A98BFF" width={16} />
    </Transform>
  );
}
