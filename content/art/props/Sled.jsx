import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Faces right; 230 units wide and 100 tall. The seat is at y = -66. */
export function Sled({ color = COLORS.red, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-56-40L-62-6M42-40L48-6" color={COLORS.brown} width={13} />
      <StrokedPath
        d="M-104-6H72C122-6 128-72 98-78C80-80 76-60 90-56"
        color={COLORS.amber}
        width={12}
      />
      <Gloss d="M-98-8H-74M-44-8H30" width={3} />
      <StrokedPath
        d="M-80-60L-88-102M-50-60L-52-96M-92-104Q-34-102-22-66"
        color={COLORS.crimson}
        width={10}
      />
      <ShadedBox x={-10} y={-50} width={176} height={42} radius={18} fill={color} />
      <Gloss d="M-82-60H-58" width={6} />
      <PropFace expression={expression} x={4} y={-55} scale={0.85} cheekColor={COLORS.blush} />
    </Transform>
  );
}
