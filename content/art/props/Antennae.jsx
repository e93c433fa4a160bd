import { COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A pair of antennae, 70 units wide and 44 tall. */
export function Antennae({ color = COLORS.plum, tipColor = color, ...transform }) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath d="M12 4Q12-24 28-34" color={color} width={6} />
        <circle cx="28" cy="-34" r="8.5" fill={tipColor} />
      </Symmetric>
    </Transform>
  );
}
