import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** Centered on the origin; 170 by 290 units. Children are clipped to the screen. */
export function Phone({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox width={170} height={290} radius={28} fill={COLORS.indigo} />
      <ShadedBox width={146} height={262} radius={18} fill={COLORS.ice}>
        {children}
      </ShadedBox>
      <StrokedPath d="M-16-120H16" color={COLORS.indigo} width={9} />
    </Transform>
  );
}
