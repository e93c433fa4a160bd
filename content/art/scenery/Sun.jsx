import { Glow } from '../shared/Glow.jsx';
import { lightenColor } from '../shared/mixColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin; the disc has radius 70. */
export function Sun({ color = '#FFD84D', hasRays = true, glowRadius = 330, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow radius={glowRadius} color="#FFF8C9" opacity={0.95} />
      {hasRays && (
        <RadialRepeat count={12}>
          <path
            d="M-12-82Q-9-104 0-113Q9-104 12-82Q0-86-12-82Z"
            fill={color}
            stroke={color}
            strokeWidth={5}
          />
        </RadialRepeat>
      )}
      <circle r={70} fill={color} />
      <circle cx={-5} cy={-6} r={60} fill={lightenColor(color, 0.35)} />
      <StrokedPath d="M-46-18Q-40-40-18-48" color="#FFFFFF" width={8} opacity={0.7} />
    </Transform>
  );
}
