import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { Transform } from '../shared/Transform.jsx';

/** 28 units wide and 40 tall. */
export function Droplet({ color = COLORS.blue, ...transform }) {
  return (
    <Transform {...transform}>
      <path
        d="M-2-38Q0-41 2-38C7-30 14-22 14-14A14 14 0 0 1-14-14C-14-22-7-30-2-38Z"
        fill={color}
      />
      <Gloss d="M-7-13Q-7-18-4-22" width={3.5} />
    </Transform>
  );
}
