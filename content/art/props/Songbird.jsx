import { darkenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const FOLDED_WING = 'M6-66C-14-84-48-66-60-46Q-52-40-44-42Q-40-32-28-34C-6-24 20-44 6-66Z';
const RAISED_WING =
  'M6-62C8-104-26-140-62-142Q-70-128-56-118Q-76-112-58-94Q-68-82-46-72Q-24-50 6-62Z';

/** Faces right. Origin at its feet; 150 units long and 125 high. */
export function Songbird({ color = COLORS.blue, breastColor = '#FFE3B3', isFlying, ...transform }) {
  const wingColor = darkenColor(color, 0.2);
  return (
    <Transform {...transform}>
      {!isFlying && <StrokedPath d="M-6-20V0h8M14-20V0h8" color={COLORS.amber} width={4.5} />}
      <path d="M-40-42Q-80-44-96-66Q-88-76-76-70Q-84-88-70-90Q-56-70-34-68Z" fill={wingColor} />
      <path
        d="M54-92L78-86L58-79L72-72L52-70Z"
        fill={COLORS.amber}
        stroke={COLORS.amber}
        strokeWidth={3}
      />
      <StrokedPath d="M22-114Q18-126 8-128M28-114Q30-124 26-132" color={color} width={6} />
      <ShadedPath
        d="M-54-66Q-24-66-14-86C-4-128 60-126 60-80C66-40 40-14 4-14C-30-14-50-36-54-66Z"
        fill={color}
        lightOffset={[-4, -7]}
      >
        <ellipse cx={34} cy={-36} rx={38} ry={32} fill={breastColor} />
      </ShadedPath>
      <path d={isFlying ? RAISED_WING : FOLDED_WING} fill={wingColor} />
      <ellipse cx={36} cy={-90} rx={6} ry={7} fill={COLORS.ink} />
      <circle cx={38} cy={-93} r={2.4} fill="#FFFFFF" />
      <ellipse cx={27} cy={-76} rx={7} ry={4.6} fill="#FF8FB1" />
    </Transform>
  );
}
