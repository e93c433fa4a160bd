import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';

/** Faces right; 220 units wide and 176 tall. */
export function Snail({ color = COLORS.purple, expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <Antennae x={68} y={-128} color={COLORS.tan} tipColor={COLORS.pink} rotation={6} />
      <ShadedPath
        d="M-104 0Q-118-4-104-14Q-70-40 24-44V-92C24-148 110-148 110-92C110-66 98-60 96-40Q94 0 52 0Z"
        fill={COLORS.sand}
        lightOffset={[-6, -8]}
      />
      <ShadedOval x={-30} y={-86} rx={64} fill={color} />
      <Gloss
        d="M-28-84C-40-76-48-96-32-104C-10-112 2-86-12-68C-30-48-68-60-70-90C-72-124-34-142-4-126"
        width={9}
        opacity={0.55}
      />
      <PropFace expression={expression} x={70} y={-96} scale={0.92} />
    </Transform>
  );
}
