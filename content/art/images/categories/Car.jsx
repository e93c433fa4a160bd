import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Wheel } from './Wheel.jsx';

const WINDOWS = 'M-96-130Q-86-196-22-200V-130ZM-6-200Q62-200 82-130H-6Z';

/** Faces right. Origin on the road; 350 units wide and 220 high. */
export function Car(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-160-36Q-176-110-122-128C-110-250 80-250 108-128Q176-118 168-36Z"
        fill={COLORS.red}
        lightOffset={[-8, -16]}
      >
        <circle cx={160} cy={-92} r={20} fill={COLORS.lemon} />
        <circle cx={-164} cy={-90} r={14} fill={COLORS.gold} />
      </ShadedPath>
      <path d={WINDOWS} fill="#C9EEFF" stroke="#C9EEFF" strokeWidth={4} />
      <Gloss d="M-70-146L-48-178M16-146L36-178" opacity={0.9} />
      <PropFace y={-98} scale={1.3} expression="grin" cheekColor={COLORS.blush} />
      <StrokedPath d="M-168-40H174" color={COLORS.ice} width={18} />
      <Wheel x={-92} y={-38} />
      <Wheel x={96} y={-38} />
    </Transform>
  );
}
