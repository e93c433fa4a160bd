import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A banded planet of radius 80, centered on the origin. `ringColor` adds a ring 290 units wide. */
export function Planet({ color = '#FFA94D', ringColor, expression, ...transform }) {
  return (
    <Transform {...transform}>
      {ringColor && (
        <StrokedPath d="M-136 10A136 40 0 0 1 136 10" color={darkenColor(ringColor)} width={18} />
      )}
      <ShadedOval rx={80} fill={color} shadeOpacity={0.2}>
        <StrokedPath
          d="M-80-52Q-30-36 10-48T80-46M-80 60Q0 76 80 56"
          color={lightenColor(color, 0.36)}
          width={15}
        />
        <StrokedPath
          d="M-84-16Q-66-10-56-12M60-8Q70-8 84-14"
          color={darkenColor(color, 0.12)}
          width={10}
        />
      </ShadedOval>
      {ringColor && <StrokedPath d="M-136 10A136 40 0 0 0 136 10" color={ringColor} width={18} />}
      <PropFace expression={expression} y={-8} scale={1.25} />
    </Transform>
  );
}
