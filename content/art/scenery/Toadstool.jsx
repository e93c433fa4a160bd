import { darkenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

/** Origin at bottom center; 120 units wide and 115 high. */
export function Toadstool({ color = '#FF5A76', stemColor = '#FFF3DC', ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={4} radius={44} />
      <ellipse cy={-52} rx={52} ry={12} fill={darkenColor(stemColor, 0.22)} />
      <ShadedPath
        d="M-13-58Q-14-34-22-12Q-24 3 0 3T22-12Q14-34 14-58Z"
        fill={stemColor}
        lightOffset={[-9, 0]}
      />
      <ShadedPath
        d="M-60-60C-54-94-26-116 2-115C32-114 56-90 61-62Q62-50 46-52Q0-60-46-50Q-62-48-60-60Z"
        fill={color}
        lightOffset={[-10, -6]}
      >
        <g fill={stemColor}>
          <ellipse cx={-28} cy={-82} rx={11} ry={9} />
          <ellipse cx={8} cy={-100} rx={9} ry={6} />
          <ellipse cx={36} cy={-74} rx={10} ry={8} />
          <circle cx={3} cy={-73} r={5} />
        </g>
      </ShadedPath>
    </Transform>
  );
}
