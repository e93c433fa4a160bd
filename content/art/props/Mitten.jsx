import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Fingers up, thumb to the right; 130 units wide and 170 tall. */
export function Mitten({ color = COLORS.red, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-38-30C-52-60-52-90-50-118C-46-184 44-184 46-118V-98C62-124 90-104 76-78Q62-52 36-30Z"
        fill={color}
      >
        <Gloss
          d="M-50-50L-38-61L-26-50L-14-61L-2-50L10-61L22-50L34-61L46-50"
          width={5}
          opacity={0.9}
        />
        <PolkaDots points="-22,-144 -2,-151 18,-144" radius={4} />
      </ShadedPath>
      <ShadedBox y={-18} width={92} height={36} radius={15} fill={COLORS.aqua}>
        <Gloss d="M-27-8V8M-9-8V8M9-8V8M27-8V8" width={5} />
      </ShadedBox>
      <PropFace expression={expression} x={-3} y={-108} cheekColor={COLORS.blush} />
    </Transform>
  );
}
