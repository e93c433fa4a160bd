import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const POSTS = 'M-170-6V-84M-88-48V-126M0-62V-140M88-48V-126M170-6V-84';

/** An arched bridge seen from the side. Origin at bottom center; 400 units wide. */
export function Footbridge({ color = '#D9935A', ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={POSTS} color={darkenColor(color, 0.12)} width={14} />
      <StrokedPath d="M-184-66Q0-190 184-66" color={lightenColor(color, 0.14)} width={14} />
      <ShadedPath
        d="M-204 6Q0-150 204 6H146Q0-84-146 6Z"
        fill={color}
        lightOffset={[0, -10]}
        shadeOpacity={0.22}
      />
    </Transform>
  );
}
