import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A sunlit patch of ground, centered on the origin; 820 by 240 units. */
export function Clearing({ color = '#D5F79A', ...transform }) {
  return (
    <Transform opacity={0.5} {...transform}>
      <path
        d="M-330-50C-270-120-60-104 40-110C200-116 330-84 320-46C440-36 430 40 330 56C310 120 60 126-40 116C-200 124-350 100-330 52C-440 34-430-40-330-50Z"
        fill={color}
      />
      <StrokedPath d="M-400 96h40M-290 138h90M250 136h70M356-82h44" color={color} width={14} />
    </Transform>
  );
}
