import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** A sled that seats three. Faces right; 480 units long, with the seat at y = -70. */
export function LongSled(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-150-46L-164-8M-10-46V-8M130-46L144-8" color={COLORS.crimson} width={15} />
      <StrokedPath
        d="M-226-7H180C270-7 284-112 232-118C202-120 198-88 220-84"
        color={COLORS.amber}
        width={14}
      />
      <Gloss d="M-216-10H-180M-130-10H100" width={4} />
      <ShadedBox x={-8} y={-54} width={430} height={34} radius={16} fill={COLORS.red} />
      <Gloss d="M-200-61H-130M-108-61H-96" width={6} />
    </Transform>
  );
}
