import { COLORS } from '../../shared/propColors.js';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** Centered on the origin, with radius 40. */
export function Wheel(transform) {
  return (
    <Transform {...transform}>
      <circle r={40} fill={COLORS.plum} />
      <circle r={21} fill={COLORS.ice} />
      <RadialRepeat count={5}>
        <circle cy={-11} r={3.5} fill={COLORS.steel} />
      </RadialRepeat>
    </Transform>
  );
}
