import { Glow } from '../shared/Glow.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Toothbrush } from './Toothbrush.jsx';

/** A Toothbrush with its origin at the grip, so that `rotation` pivots around the paw. */
export function GrippedToothbrush({ color, hasPaste, glowColor, ...transform }) {
  return (
    <Transform {...transform}>
      {glowColor && <Glow x={8} y={-70} radius={90} radiusY={140} color={glowColor} opacity={1} />}
      <Toothbrush y={38} color={color} hasPaste={hasPaste} />
    </Transform>
  );
}
