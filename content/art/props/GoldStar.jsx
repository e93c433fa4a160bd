import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { Gloss } from '../shared/Gloss.jsx';
import { PropFace } from '../shared/PropFace.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin, 200 units wide. */
export const STAR_OUTLINE =
  'M-14-86Q0-110 14-86L33-51Q35-47 40-46L81-38Q108-32 89-11L61 18Q58 21 59 26L64 68Q67 95 42 83L5 65Q0 63-5 65L-42 83Q-67 95-64 68L-59 26Q-58 21-61 18L-89-11Q-108-32-81-38L-40-46Q-35-47-33-51Z';

/** A plump star centered on the origin, 200 units wide. */
export function GoldStar({ expression, colors, edgeColor, ...transform }) {
  return (
    <Transform {...transform}>
      <EmbossedPath d={STAR_OUTLINE} colors={colors} edgeColor={edgeColor} depth={11} />
      <Gloss d="M-3-79L-18-50M-46-32L-68-28" width={9} opacity={0.75} />
      <PropFace expression={expression} y={0} scale={1.32} />
    </Transform>
  );
}
