import { Transform } from '../shared/Transform.jsx';

/** Concentric rings on water, centered on the origin; 220 units wide. */
export function Ripples({ color = '#FFFFFF', ...transform }) {
  return (
    <Transform {...transform}>
      <g fill="none" stroke={color}>
        <ellipse rx={82} ry={25} strokeWidth={4} strokeOpacity={0.55} />
        <ellipse rx={110} ry={36} strokeWidth={3} strokeOpacity={0.35} strokeDasharray="110 26" />
      </g>
    </Transform>
  );
}
