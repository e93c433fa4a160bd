import { Glow } from '../shared/Glow.jsx';
import { mixColors } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const FULL_OUTLINE = 'M-70 0A70 70 0 1 0 70 0A70 70 0 1 0-70 0Z';
const CRESCENT_OUTLINE = 'M4-70A70 70 0 1 0 66 24Q68 16 60 20A56 56 0 0 1 8-63Q12-70 4-70Z';

/** Centered on the origin, with radius 70. */
export function Moon({ color = '#FFF3C9', isCrescent, glowRadius = 260, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow radius={glowRadius} color="#E9C8FF" opacity={0.5} />
      <ShadedPath
        d={isCrescent ? CRESCENT_OUTLINE : FULL_OUTLINE}
        fill={color}
        shadeOpacity={0.08}
        lightOffset={[-7, -7]}
      >
        <g fill={mixColors(color, '#E0A34D', 0.3)}>
          <circle cx={-36} cy={-16} r={13} />
          <circle cx={26} cy={-28} r={8} />
          <circle cx={14} cy={44} r={11} />
          <circle cx={-32} cy={28} r={7} />
        </g>
      </ShadedPath>
    </Transform>
  );
}
