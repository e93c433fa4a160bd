import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** The spout points right; 230 units wide and 150 tall. The nozzle is at (112, -122). */
export function WateringCan({ color = COLORS.mint, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-52-98C-122-116-122-24-58-30" color={COLORS.gold} width={14} />
      <ShadedPath d="M44-58L94-118L108-106L52-18Z" fill={color} lightOffset={[-5, -5]} />
      <Transform x={104} y={-116} rotation={42}>
        <path d="M-9 14L-24-8H24L9 14Z" fill={COLORS.amber} />
        <ellipse cy="-9" rx="26" ry="11" fill={COLORS.gold} />
        <PolkaDots points="-14,-9 0,-13 0,-5 14,-9" radius={2.4} color={COLORS.brown} />
      </Transform>
      <ShadedPath
        d="M-54-120H46L58-20Q60 0 40 0H-48Q-68 0-66-20Z"
        fill={color}
        lightOffset={[-12, -5]}
      >
        <Gloss d="M-70-24Q-4-12 62-24" width={7} />
      </ShadedPath>
      <ellipse
        cx="-4"
        cy="-120"
        rx="50"
        ry="13"
        fill={COLORS.blue}
        stroke={COLORS.aqua}
        strokeWidth="8"
      />
      <Gloss d="M-46-94L-48-78" />
      <PropFace expression={expression} x={-4} y={-66} scale={1.1} cheekColor="#FF9EC0" />
    </Transform>
  );
}
