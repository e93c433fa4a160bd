import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

function TailBow({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M-14-9L14 9V-9L-14 9Z" fill={color} stroke={color} strokeWidth="6" />
      <circle r="4" fill={COLORS.cream} />
    </Transform>
  );
}

/** 160 units wide and 200 tall above its bottom tip; the tail trails 120 units to the left. */
export function PatchworkKite({ hasTail = true, expression, ...transform }) {
  return (
    <Transform {...transform}>
      {hasTail && (
        <g>
          <StrokedPath d="M0-6C0 44-46 46-62 16S-104-22-120-4" color={COLORS.indigo} width={5} />
          <TailBow x={-18} y={31} rotation={60} color={COLORS.red} />
          <TailBow x={-64} y={12} rotation={-30} color={COLORS.gold} />
          <TailBow x={-106} y={-13} rotation={80} color={COLORS.mint} />
        </g>
      )}
      <ShadedPath
        d="M-6-197Q0-203 6-197L77-130Q82-125 78-118L6-5Q0 3-6-5L-78-118Q-82-125-77-130Z"
        fill={COLORS.gold}
        lightOffset={[-8, -4]}
      >
        <path d="M0-204H-90V-126H0Z" fill={COLORS.pink} />
        <path d="M0-204H90V-126H0Z" fill={COLORS.blue} />
        <path d="M0-126H90V-62H0Z" fill={COLORS.aqua} />
        <path d="M-60-62H60V0H-60Z" fill={COLORS.purple} />
        <PolkaDots points="-14,-170 -34,-152 -14,-142 -54,-138" radius={5} opacity={0.8} />
        <Gloss d="M12-168L28-184M12-146L40-174M26-138L52-164M48-138L62-152" width={5} />
        <StrokedPath
          d="M0-200V-126M-80-126H80M-44-62H44M0-62V0"
          color="white"
          width={3}
          strokeDasharray="6 8"
        />
      </ShadedPath>
      <PropFace expression={expression} y={-102} scale={1.1} />
    </Transform>
  );
}
