import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** Origin at bottom center; 200 units wide and 160 high. */
export function ToyDrum(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-96-126H96V-24C80 10-80 10-96-24Z" fill={COLORS.red} lightOffset={[-18, 0]}>
        <StrokedPath
          d="M-96-110L-64-14L-32-96L0-4L32-96L64-14L96-110"
          color={COLORS.cream}
          width={6}
        />
      </ShadedPath>
      <StrokedPath d="M-96-24C-76 8 76 8 96-24" color={COLORS.gold} width={15} />
      <ellipse cy={-126} rx={95} ry={30} fill="#FFF9EE" stroke={COLORS.gold} strokeWidth={14} />
    </Transform>
  );
}

/** Points up from the origin; 120 units long. */
export function Mallet(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 10V-96" color={COLORS.tan} width={11} />
      <ShadedOval y={-102} rx={17} fill={COLORS.mint} />
    </Transform>
  );
}
