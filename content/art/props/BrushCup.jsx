import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Toothbrush } from './Toothbrush.jsx';

/** A cup with two toothbrushes. Origin at bottom center; 190 units high. */
export function BrushCup(transform) {
  return (
    <Transform {...transform}>
      <Toothbrush y={-16} rotation={-12} color={COLORS.pink} isMirrored />
      <Toothbrush y={-20} rotation={11} />
      <ShadedPath d="M-44-92H44L36-10Q34 0 24 0H-24Q-34 0-36-10Z" fill={COLORS.gold}>
        <PolkaDots points="-20,-66 16,-70 0,-44 -18,-20 20,-24" radius={6} />
      </ShadedPath>
    </Transform>
  );
}
