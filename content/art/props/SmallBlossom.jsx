import { COLORS } from '../shared/propColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A five-petaled flower head centered on the origin, 44 units wide. */
export function SmallBlossom({ color = COLORS.pink, centerColor = COLORS.lemon, ...transform }) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={5}>
        <circle cy="-12.5" r="9.5" fill={color} />
      </RadialRepeat>
      <circle r="7" fill={centerColor} />
    </Transform>
  );
}
