import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

/** Lies on its side. Origin at bottom center; 330 units wide, with its top at y = -90. */
export function Log({ color = '#A8693F', mossColor = '#7FCF5C', ...transform }) {
  const grainColor = darkenColor(color, 0.2);
  return (
    <Transform {...transform}>
      <CastShadow radius={186} />
      <StrokedPath d="M70-80L92-114" color={color} width={26} />
      <ShadedPath
        d="M-130-92Q0-84 136-92C172-84 172-6 136 2Q0 6-130 2Z"
        fill={color}
        lightOffset={[0, -22]}
        shadeOpacity={0.2}
      >
        <StrokedPath
          d="M-70-52Q-20-58 20-50M60-58H128M-40-26H70M104-32H138"
          color={grainColor}
          width={5}
        />
        <path d="M-80-96Q-78-62-50-72Q-30-56-10-74Q24-62 34-96Z" fill={mossColor} />
      </ShadedPath>
      <ellipse
        cx={-130}
        cy={-45}
        rx={33}
        ry={45}
        fill={lightenColor(color, 0.6)}
        stroke={color}
        strokeWidth={7}
      />
      <StrokedPath
        d="M-130-45c8-8 10 14-1 15c-16-2-12-40 3-40c24 4 22 52-2 55"
        color={lightenColor(color, 0.2)}
        width={3.5}
      />
    </Transform>
  );
}
