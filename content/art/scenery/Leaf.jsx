import { darkenColor } from '../shared/mixColors.js';
import { Transform } from '../shared/Transform.jsx';

/** Points up from its base at the origin; 60 units long. */
export function Leaf({ color = '#3DB879', ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0 0C-24-12-20-42 0-60C20-42 24-12 0 0Z" fill={color} />
      <path d="M0 0Q3-30 0-60C20-42 24-12 0 0Z" fill={darkenColor(color, 0.12)} />
    </Transform>
  );
}
