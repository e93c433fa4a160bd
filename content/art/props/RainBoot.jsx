import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** The toe points right; 130 units wide and 160 tall. */
export function RainBoot({ color = COLORS.gold, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-44-148H42L36-72Q38-62 52-60C84-56 88-34 86-10H-42Q-46-36-38-64Z"
        fill={color}
      />
      <ShadedBox y={-148} width={98} height={22} radius={10} fill={COLORS.red} />
      <ShadedBox x={22} y={-9} width={136} height={18} radius={8} fill={COLORS.red} />
      <Gloss d="M50-48Q66-46 70-36" width={6} />
      <PolkaDots points="-24,-36 2,-50 22,-32" radius={6} opacity={0.75} />
      <PropFace expression={expression} x={-2} y={-104} scale={0.92} />
    </Transform>
  );
}
