import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

/** Origin at bottom center; 180 units wide and 90 high. `mossColor` adds moss or snow. */
export function Rock({ color = '#ABA6CC', mossColor, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={10} radius={102} />
      <ShadedPath
        d="M-78-8Q-80-44-50-70Q-34-90 4-88Q40-86 56-60Q78-36 76-8Q74 4 0 4T-78-8Z"
        fill={color}
        lightOffset={[-20, -12]}
        shadeOpacity={0.18}
      >
        <path d="M-56-50Q-36-84 6-78Q-4-56-56-50Z" fill={lightenColor(color, 0.3)} />
        <StrokedPath d="M22-50L10-34L18-20M-42-24h8" color={darkenColor(color)} />
        {mossColor && (
          <path d="M-80-50Q-56-36-42-54Q-22-40-6-58Q24-48 32-66L70-70V-99H-80Z" fill={mossColor} />
        )}
      </ShadedPath>
      <ShadedPath
        d="M48 2Q46-28 74-28Q100-26 102 2Q76 10 48 2Z"
        fill={lightenColor(color, 0.15)}
        lightOffset={[-7, -5]}
      />
    </Transform>
  );
}
