import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const POST_SPACING = 46;

/** A picket fence, 105 units high, that extends right from the origin. */
export function Fence({ color = '#FFF6E6', postCount = 6, ...transform }) {
  const railEndX = (postCount - 1) * POST_SPACING + 20;
  return (
    <Transform {...transform}>
      <StrokedPath
        d={`M-20-66H${railEndX}M-20-28H${railEndX}`}
        color={darkenColor(color, 0.16)}
        width={11}
      />
      <GridRepeat columnCount={postCount} step={[POST_SPACING, 0]}>
        {(index) => (
          <Transform rotation={((index * 2) % 3) * 2 - 2}>
            <path d="M-13 0V-84Q-8-98 0-105Q8-98 13-84V0Q0 4-13 0Z" fill={color} />
            <path d="M6 2V-84L0-105Q8-98 13-84V0Z" fill={darkenColor(color, 0.09)} />
            <circle cx={-2} cy={-66} r={2} fill={darkenColor(color, 0.3)} />
          </Transform>
        )}
      </GridRepeat>
    </Transform>
  );
}
