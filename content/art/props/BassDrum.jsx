import { COLORS } from '../shared/propColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Faces the viewer, centered on the origin, with radius 108. `children` decorate the drumhead. */
export function BassDrum({
  color = COLORS.red,
  rimColor = COLORS.gold,
  headColor = '#FFF9EE',
  children,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={108} fill={color} />
      <ShadedOval rx={88} fill={headColor} shadeOpacity={0.08}>
        {children}
      </ShadedOval>
      <circle r={88} fill="none" stroke={rimColor} strokeWidth={8} />
      <RadialRepeat count={10}>
        <StrokedPath d="M0-90V-106" color={rimColor} width={9} />
      </RadialRepeat>
    </Transform>
  );
}
