import { COLORS } from '../shared/propColors.js';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Origin under the basket; 190 units wide and 280 high. */
export function HotAirBalloon({ color = COLORS.pink, stripeColor = COLORS.cream, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-26-76L-18-34M26-76L18-34" color={COLORS.bark} width={3} />
      <ShadedPath
        d="M-28-72C-50-108-96-130-96-190C-96-310 96-310 96-190C96-130 50-108 28-72Z"
        fill={color}
        lightOffset={[-14, -6]}
      >
        <path d="M-18-72C-70-170-80-260 0-282C80-260 70-170 18-72Z" fill={stripeColor} />
        <path d="M-6-72C-26-170-30-260 0-282C30-260 26-170 6-72Z" fill={color} />
      </ShadedPath>
      <StrokedPath d="M-28-74H28" color={COLORS.gold} width={10} />
      <ShadedBox y={-18} width={48} height={36} radius={9} fill={COLORS.tan} />
      <StrokedPath d="M-24-34H24" color={COLORS.brown} width={8} />
    </Transform>
  );
}
