import { Glow } from '../shared/Glow.jsx';
import { COLORS } from '../shared/propColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A burst centered on the origin, with radius 130. */
export function Firework({ color = COLORS.gold, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow radius={190} color={color} opacity={0.5} />
      <RadialRepeat count={14}>
        <path d="M0-28L-6-100Q0-112 6-100Z" fill={color} />
        <circle cy={-126} r={5} fill="white" />
      </RadialRepeat>
      <RadialRepeat count={14} rotation={13}>
        <path d="M0-16L-3-62Q0-70 3-62Z" fill="white" />
        <circle cy={-88} r={4} fill={color} />
      </RadialRepeat>
    </Transform>
  );
}
