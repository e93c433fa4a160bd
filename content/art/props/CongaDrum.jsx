import { CastShadow } from '../scenery/CastShadow.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 130 units wide; the drumhead is at y = -150. */
export function CongaDrum({ color = COLORS.red, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={62} />
      <ShadedPath
        d="M-56-150H56Q78-80 42 0Q0 14-42 0Q-78-80-56-150Z"
        fill={color}
        lightOffset={[-16, 0]}
      >
        <StrokedPath
          d="M-72-84L-48-56L-24-80L0-52L24-80L48-56L72-84"
          color={COLORS.lemon}
          width={9}
        />
        <StrokedPath d="M-70-26Q0-4 70-26M-70-134Q0-106 70-134" color={COLORS.bark} width={11} />
      </ShadedPath>
      <ellipse cy={-150} rx={58} ry={18} fill={COLORS.cream} stroke={COLORS.tan} strokeWidth={7} />
    </Transform>
  );
}
