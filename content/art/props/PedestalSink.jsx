import { CastShadow } from '../scenery/CastShadow.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Origin at bottom center; 280 units wide, with the basin's rim at y = -170. */
export function PedestalSink(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={90} />
      <ShadedPath
        d="M-36-100H36Q30-30 58 0H-58Q-30-30-36-100Z"
        fill="#F0F6FF"
        lightOffset={[-14, 0]}
      />
      <StrokedPath d="M112-176V-226C112-260 66-260 66-228" color={COLORS.steel} width={17} />
      <StrokedPath d="M116-204H136" color={COLORS.blue} width={12} />
      <ShadedPath d="M-140-170H140C134-48-134-48-140-170Z" fill="#FFFFFF" />
      <ellipse cy={-170} rx={136} ry={28} fill="#A8DDF7" stroke="#F5FAFF" strokeWidth={14} />
      <ellipse cy={-158} rx={17} ry={5} fill="#7FA8D6" />
    </Transform>
  );
}
