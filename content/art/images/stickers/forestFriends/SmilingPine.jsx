import { Songbird } from '../../../props/Songbird.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const TIER_OUTLINE =
  'M-10-124Q0-136 10-124Q50-62 96-26Q106-8 84-4Q68 0 56-8Q40 8 20-2Q0 12-20-2Q-40 8-56-8Q-68 0-84-4Q-106-8-96-26Q-50-62-10-124Z';

/** The scenery's pine has tiers that are too short for a face. */
export function SmilingPine() {
  return (
    <g>
      <ShadedBox y={-20} width={42} height={48} radius={12} fill={COLORS.brown} />
      <Transform y={-32}>
        <ShadedPath d={TIER_OUTLINE} fill="#2DBE84" />
      </Transform>
      <Transform y={-108} scale={0.76}>
        <ShadedPath d={TIER_OUTLINE} fill="#45CF8B" />
      </Transform>
      <Transform y={-158} scale={0.52}>
        <ShadedPath d={TIER_OUTLINE} fill="#6FE09A" />
      </Transform>
      <Gloss
        d="M-34-132q7 8 14 0M16-134q7 8 14 0M-8-184q7 8 14 0M-74-54q7 8 14 0M56-56q7 8 14 0"
        width={4}
      />
      <PropFace expression="grin" y={-77} scale={1.12} />
      <Songbird x={70} y={-122} scale={0.42} color={COLORS.red} />
    </g>
  );
}
