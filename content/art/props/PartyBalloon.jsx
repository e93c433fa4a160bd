import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Origin at the end of the string; the balloon is 100 units wide and centered on (0, -200). */
export function PartyBalloon({ color = COLORS.pink, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-140Q-10-100 0-70T0 0" color="white" width={3} />
      <path d="M0-146L-10-130H10Z" fill={color} />
      <ShadedOval y={-200} rx={50} ry={60} fill={color}>
        <Gloss d="M-32-14Q-30-36-12-43" />
      </ShadedOval>
    </Transform>
  );
}
