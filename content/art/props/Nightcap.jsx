import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** The tip droops to the left; 130 units wide and 80 tall. */
export function Nightcap(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M40-10C40-84-58-104-80-30L-68-26Q-56-52-40-46L-40-10Z"
        fill={COLORS.blue}
        lightOffset={[-6, 0]}
      >
        <Gloss d="M-40-34Q0-46 40-34M-36-50Q-14-70 16-70M-52-46L-56-76" width={8} />
      </ShadedPath>
      <ShadedBox y={-9} width={96} height={20} radius={10} fill={COLORS.lilac} />
      <ShadedOval x={-76} y={-22} rx={14} fill={COLORS.pink} />
    </Transform>
  );
}
