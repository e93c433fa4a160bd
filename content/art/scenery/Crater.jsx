import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin; 200 units wide. */
export function Crater({ color = '#C9BDF0', ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M-112 22Q-90 8-80-8H80Q90 8 112 22Q0 58-112 22Z" fill={darkenColor(color, 0.08)} />
      <ellipse cy={-6} rx={82} ry={27} fill={lightenColor(color, 0.35)} />
      <ShadedPath
        d="M-66-6A66 19 0 1 0 66-6A66 19 0 1 0-66-6Z"
        fill={darkenColor(color, 0.16)}
        lightOffset={[10, 10]}
        shadeOpacity={0.24}
      />
    </Transform>
  );
}
