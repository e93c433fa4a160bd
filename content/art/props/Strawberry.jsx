import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 90 units wide and 110 tall. */
export function Strawberry(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-86C26-96 48-80 45-56C42-30 16 0 0 0C-16 0-42-30-45-56C-48-80-26-96 0-86Z"
        fill={COLORS.red}
        lightOffset={[-8, -5]}
      />
      <PolkaDots
        points="-28,-54 -9,-57 11,-56 29,-55 -19,-37 1,-38 20,-37 -8,-19 9,-20"
        radius={2.8}
        color={COLORS.lemon}
      />
      <StrokedPath d="M0-88Q0-100 6-106" color={COLORS.pine} width={7} />
      <path
        d="M0-92L-26-96L-18-86L-32-76L-11-78L0-68L11-78L32-76L18-86L26-96Z"
        fill={COLORS.green}
        stroke={COLORS.green}
        strokeWidth="5"
      />
    </Transform>
  );
}
