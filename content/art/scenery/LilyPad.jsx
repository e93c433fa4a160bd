import { lightenColor, mixColors } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Ripples } from './Ripples.jsx';

const PETAL_ANGLES = [-74, 74, -46, 46, -20, 20, 0];

/** Centered on the origin; 140 units wide. `flowerColor` adds a water lily. */
export function LilyPad({ color = '#4CC46E', flowerColor, ...transform }) {
  return (
    <Transform {...transform}>
      <Ripples y={4} />
      <ShadedPath
        d="M0 0L48 18C10 32-70 26-70 0C-70-32 70-32 70 0Q70 6 64 10Z"
        fill={color}
        lightOffset={[0, -6]}
        shadeOpacity={0.2}
      >
        <StrokedPath
          d="M0 0L-50-4M0 0L-22-17M0 0L26-16M0 0L-22 15"
          color={lightenColor(color, 0.35)}
          width={3}
        />
      </ShadedPath>
      {flowerColor &&
        PETAL_ANGLES.map((angle, index) => (
          <path
            key={angle}
            d="M0 0C-20-12-14-38 0-52C14-38 20-12 0 0Z"
            transform={`rotate(${angle})`}
            fill={mixColors(flowerColor, '#FFFFFF', index * 0.1)}
          />
        ))}
      {flowerColor && <ellipse cy={-8} rx={11} ry={8} fill="#FFC933" />}
    </Transform>
  );
}
