import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A patch of ground for a vignette, 200 units wide, with its origin on the surface. */
export function GrassMound({ color = COLORS.green, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-88 18Q-106 16-98 2L-100-16L-86-8L-80-26L-68-10Q0-24 66-10L78-26L84-8L99-15L97 2Q106 16 88 18Q0 26-88 18Z"
        fill={color}
        lightOffset={[0, -7]}
      />
    </Transform>
  );
}
