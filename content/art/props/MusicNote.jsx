import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { Transform } from '../shared/Transform.jsx';

const SINGLE = 'M-2 22V-44Q2-52 8-44C14-30 38-26 30 0Q24-16 8-20V32C8 52-32 56-32 38Q-28 20-2 22Z';
const BEAMED =
  'M-22 22V-36L42-50V22C42 42 4 46 4 28Q8 12 32 12V-26L-12-16V32C-12 52-50 56-50 38Q-46 20-22 22Z';

/** Centered on the origin; 100 units high. */
export function MusicNote({ color = COLORS.purple, isBeamed, ...transform }) {
  return (
    <Transform {...transform}>
      <path d={isBeamed ? BEAMED : SINGLE} fill={color} stroke={color} strokeWidth={4} />
      <Transform x={isBeamed ? -18 : 0}>
        <Gloss d="M-24 36Q-21 29-13 29" width={4} />
      </Transform>
    </Transform>
  );
}
