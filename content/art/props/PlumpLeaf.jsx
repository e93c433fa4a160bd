import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { Transform } from '../shared/Transform.jsx';

/** A leaf that points up from its stalk, 80 units long. */
export function PlumpLeaf({ color = COLORS.green, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0 0C-36-14-32-56-3-79Q0-81 3-79C32-56 36-14 0 0Z" fill={color} />
      <path d="M0 0V-80L3-79C32-56 36-14 0 0Z" fill={COLORS.ink} opacity="0.11" />
      <Gloss d="M0-6V-58M0-22L-12-35M0-34L10-45" width={3.2} opacity={0.45} />
    </Transform>
  );
}
