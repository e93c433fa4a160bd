import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Origin at the waterline; 210 units wide and 260 high. */
export function Sailboat({ color = COLORS.red, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-40V-256" color={COLORS.brown} width={7} />
      <path d="M2-258L40-246L2-234Z" fill={COLORS.gold} />
      <ShadedPath d="M10-228Q90-160 96-62H10Z" fill="#FFFFFF">
        <StrokedPath d="M0-100H100M0-156H100" color={COLORS.blush} width={24} />
      </ShadedPath>
      <path d="M-10-206Q-40-120-88-62H-10Z" fill={COLORS.lemon} />
      <ShadedPath d="M-106-48H106Q96-12 66 2H-66Q-96-12-106-48Z" fill={color}>
        <PolkaDots points="-40,-26 0,-26 40,-26" radius={7} />
      </ShadedPath>
      <StrokedPath
        d="M-110 2Q-82 12-55 2T0 2T55 2T110 2"
        color="#FFFFFF"
        width={8}
        opacity={0.85}
      />
    </Transform>
  );
}
