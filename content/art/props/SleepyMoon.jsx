import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A crescent centered on the origin, 190 units tall. */
export function SleepyMoon({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <EmbossedPath d="M-6-94Q8-95 2-82C-24-24 24 34 82 18Q95 15 90 28A92 92 0 1 1-6-94Z" />
      <Gloss d="M-72-28Q-64-56-40-70" width={9} />
      <PolkaDots points="28,62 50,48" radius={6} color={COLORS.amber} opacity={0.7} />
      <PropFace expression={expression} x={-38} y={20} rotation={18} />
    </Transform>
  );
}
