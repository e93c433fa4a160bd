import { Glow } from '../shared/Glow.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A lit exterior window centered on the origin, with radius 30. */
export function RoundWindow({ color = '#FFE58A', frameColor = '#7C4A2D', ...transform }) {
  return (
    <Transform {...transform}>
      <Glow radius={70} color={color} opacity={0.55} />
      <circle r={27} fill={color} stroke={frameColor} strokeWidth={7} />
      <StrokedPath d="M-26 0H26M0-26V26" color={frameColor} />
    </Transform>
  );
}
