import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin, with radius 50. */
export function SoapBubble({ color = COLORS.sky, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <circle r="50" fill={color} />
      <circle cx="-2" cy="-3" r="42" fill="white" opacity="0.38" />
      <Gloss d="M-35-14Q-30-30-14-35" width={8} opacity={0.95} />
      <Gloss d="M39 22Q34 32 24 38" width={4} />
      <PropFace expression={expression} y={2} scale={0.92} />
    </Transform>
  );
}
