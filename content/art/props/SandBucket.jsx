import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

function Spade(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-54M0-54L-15-76Q0-84 15-76Z" color={COLORS.red} width={10} />
      <ShadedBox width={42} height={50} radius={10} fill={COLORS.red} />
    </Transform>
  );
}

/** 160 units wide; 124 tall when empty and 214 tall with its sand and spade. */
export function SandBucket({ color = COLORS.blue, isEmpty, expression, ...transform }) {
  return (
    <Transform {...transform}>
      {!isEmpty && (
        <g>
          <Spade x={32} y={-134} rotation={20} />
          <ShadedPath d="M-62-116Q-46-154-14-154Q14-152 52-116Z" fill={COLORS.sand} />
          <PolkaDots points="-30,-134 -14,-142 0,-132" radius={2.5} color={COLORS.brown} />
        </g>
      )}
      <ShadedPath
        d="M-66-110H66L53-14Q51 0 37 0H-37Q-51 0-53-14Z"
        fill={color}
        lightOffset={[-12, -4]}
      >
        <Gloss d="M-60-20Q-50-30-40-20T-20-20T0-20T20-20T40-20T60-20" width={6} />
      </ShadedPath>
      <StrokedPath d="M-68-110C-108-84-96-40-60-48" color={COLORS.red} width={7} />
      <ShadedBox y={-112} width={150} height={22} radius={11} fill={COLORS.gold} />
      <PropFace expression={expression} y={-70} scale={1.15} cheekColor="#FF9EC0" />
    </Transform>
  );
}
