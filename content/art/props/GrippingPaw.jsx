import { darkenColor } from '../shared/mixColors.js';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';

/** Fingers curled over an object that hides the arm. Centered on the origin; 50 units wide. */
export function GrippingPaw({ color, ...transform }) {
  return (
    <ShadedOval rx={25} ry={22} fill={color} {...transform}>
      <StrokedPath d="M-8-22V-6M8-22V-6" color={darkenColor(color, 0.25)} width={3} />
    </ShadedOval>
  );
}
