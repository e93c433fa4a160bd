import { COLORS } from '../shared/propColors.js';
import { Transform } from '../shared/Transform.jsx';

/** A faceted jewel centered on the origin, 40 units wide. */
export function Gem({ color = COLORS.pink, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M-11-15H11L20-4L0 18L-20-4Z" fill={color} stroke={color} strokeWidth="3" />
      <path d="M-11-15L-7-4H-20ZM0-15L7-4H-7Z" fill="white" opacity="0.7" />
      <path d="M-7-4H7L0 18Z" fill="white" opacity="0.3" />
      <path d="M7-4H20L0 18Z" fill={COLORS.ink} opacity="0.2" />
    </Transform>
  );
}
