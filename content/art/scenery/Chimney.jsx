import { darkenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A smoking chimney. Origin at its base; the stack is 90 units high. */
export function Chimney({ color = '#B9A9D6', ...transform }) {
  return (
    <Transform {...transform}>
      <path
        d="M0-96C-26-120 10-134 0-158C-8-190 40-206 56-184C76-160 40-150 30-138C20-124 20-108 0-96Z"
        fill="#FFFFFF"
        fillOpacity={0.6}
      />
      <ShadedPath d="M-20 0L-17-80H17L20 0Z" fill={color} lightOffset={[-10, 0]}>
        <StrokedPath d="M-18-58H2M-4-42H18" color={darkenColor(color)} width={3} />
      </ShadedPath>
      <rect x={-24} y={-92} width={48} height={17} rx={7} fill={darkenColor(color)} />
    </Transform>
  );
}
