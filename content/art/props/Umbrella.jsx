import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Open and striped; 220 units wide and 220 tall. */
export function Umbrella({
  color = COLORS.pink,
  stripeColor = COLORS.gold,
  expression,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-216V-40" color={COLORS.indigo} width={9} />
      <StrokedPath d="M0-48V-26C0 0-36 0-36-26" color={COLORS.mint} width={15} />
      <ShadedPath
        d="M-110-102C-108-236 108-236 110-102Q110-94 103-99Q76-116 52-92Q0-114-52-92Q-76-116-103-99Q-110-94-110-102Z"
        fill={color}
        lightOffset={[-10, -4]}
      >
        <path d="M0-204C40-190 56-140 52-88H-52C-56-140-40-190 0-204Z" fill={stripeColor} />
      </ShadedPath>
      <Gloss d="M-90-130Q-82-160-58-176" />
      <PropFace expression={expression} y={-142} scale={1.08} />
    </Transform>
  );
}
