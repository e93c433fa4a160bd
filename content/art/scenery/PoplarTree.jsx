import { lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

/** Origin at the base of the trunk; 160 units wide and 360 high. */
export function PoplarTree({ color = '#2FB59A', trunkColor = '#8F5A3C', ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={8} radius={60} />
      <ShadedPath
        d="M0-56C-72-52-94-116-72-166C-82-206-66-238-50-254C-48-310-22-360 4-360C32-356 50-310 52-268C74-244 78-210 72-182C100-120 72-52 0-56Z"
        fill={color}
        lightOffset={[-24, -12]}
      >
        <Scatter area={[-56, -320, 90, 220]} count={14} maxRotation={25}>
          <ellipse rx={4.5} ry={10} fill={lightenColor(color, 0.3)} />
        </Scatter>
      </ShadedPath>
      <path d="M-14 2Q-5-90 1-230Q6-90 14 2Z" fill={trunkColor} />
      <StrokedPath d="M0-92Q28-104 36-134M0-130Q-24-142-30-170" color={trunkColor} width={6} />
    </Transform>
  );
}
