import { StrokedPath } from './StrokedPath.jsx';
import { Transform } from './Transform.jsx';

/** Three strokes that fan upward from the origin, 110 units wide: surprise or a noise. */
export function EmphasisLines({ color = '#FFFFFF', ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-32-10L-54-40M0-22V-62M32-10L54-40" color={color} width={9} />
    </Transform>
  );
}
