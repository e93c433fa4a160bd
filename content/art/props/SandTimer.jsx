import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const GLASS_OUTLINE =
  'M-52-184C-62-136-28-120-10-104C-30-90-66-72-54-18H54C66-72 30-90 10-104C28-120 62-136 52-184Z';

/** 144 units wide and 204 tall. */
export function SandTimer({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={GLASS_OUTLINE} fill={COLORS.ice} shadeOpacity={0.06}>
        <path
          d="M-60-156Q0-142 60-156L3-100V-84Q40-78 66-52V0H-66V-52Q-40-78-3-84V-100Z"
          fill={COLORS.gold}
        />
        <path d="M-60-156Q0-142 60-156V-104H-60Z" fill={COLORS.gold} />
      </ShadedPath>
      <StrokedPath d={GLASS_OUTLINE} color={COLORS.sky} width={7} />
      <Gloss d="M-40-170Q-40-146-26-134" width={6} opacity={0.85} />
      <ShadedBox y={-192} width={144} height={24} radius={12} fill={COLORS.purple} />
      <ShadedBox y={-12} width={144} height={24} radius={12} fill={COLORS.purple} />
      <PropFace expression={expression} y={-54} />
    </Transform>
  );
}
