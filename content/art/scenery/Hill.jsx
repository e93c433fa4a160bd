import { GradientPath } from '../shared/GradientPath.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { buildRidgePath } from './outlines.js';

/** A full-width ground layer. `ridge` lists the y values of its top edge, from left to right. */
export function Hill({
  ridge,
  color = '#6FD37E',
  bottomColor = darkenColor(color, 0.14),
  width = 1200,
  bottomY = 900,
}) {
  const ridgePath = buildRidgePath(ridge, width);
  return (
    <g>
      <GradientPath d={`${ridgePath}V${bottomY}H0Z`} colors={[color, bottomColor]} />
      <StrokedPath d={ridgePath} color={lightenColor(color, 0.2)} width={7} />
    </g>
  );
}
