import { Glow } from '../shared/Glow.jsx';
import { darkenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Cloud } from './Cloud.jsx';

/** Origin at bottom center; 560 units wide and 290 high, without the smoke. */
export function Volcano({ color = '#B07FB8', ...transform }) {
  return (
    <Transform {...transform}>
      <Glow y={-290} radius={150} color="#FFB84D" />
      <Cloud x={14} y={-326} scale={0.42} variant={2} color="#FFF0EB" />
      <Cloud x={66} y={-384} scale={0.66} variant={2} color="#FFF0EB" />
      <ShadedPath
        d="M-280 0Q-110-100-60-284Q0-298 60-284Q110-100 280 0Z"
        fill={color}
        lightOffset={[-60, 0]}
      >
        <StrokedPath
          d="M-70-130Q-90-80-124-50M4-110V-50M80-120Q96-80 120-56"
          color={darkenColor(color, 0.12)}
          width={8}
        />
        <path
          d="M-100-220Q-66-186-52-226Q-36-240-34-190Q-18-150 0-190Q6-236 24-216Q44-176 60-222L100-230V-310H-100Z"
          fill="#FF7A45"
        />
      </ShadedPath>
      <ellipse cy={-285} rx={58} ry={11} fill={COLORS.gold} />
    </Transform>
  );
}
