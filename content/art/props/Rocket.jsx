import { Gloss } from '../shared/Gloss.jsx';
import { darkenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin and pointing up; 330 units long with its flame. */
export function Rocket({ color = COLORS.red, hasFlame = true, ...transform }) {
  return (
    <Transform {...transform}>
      {hasFlame && (
        <>
          <path d="M-26 96C-44 130-14 160 0 190C14 160 44 130 26 96Z" fill={COLORS.orange} />
          <path d="M-14 96C-24 120-8 136 0 154C8 136 24 120 14 96Z" fill={COLORS.lemon} />
        </>
      )}
      <Symmetric>
        <path d="M48 10Q102 44 88 114Q84 122 78 114Q62 86 34 76Z" fill={darkenColor(color, 0.1)} />
      </Symmetric>
      <rect x={-30} y={74} width={60} height={26} rx={8} fill={COLORS.indigo} />
      <ShadedPath
        d="M0-142C66-96 72 10 40 82Q0 92-40 82C-72 10-66-96 0-142Z"
        fill="#E6F2FF"
        lightOffset={[-16, 0]}
      >
        <path d="M-70-74Q0-52 70-74V-150H-70ZM-70 48Q0 66 70 48V62Q0 80-70 62Z" fill={color} />
      </ShadedPath>
      <circle cy={-14} r={26} fill={COLORS.blue} stroke={COLORS.gold} strokeWidth={9} />
      <Gloss d="M-13-16Q-11-26-2-28M-24-88Q-18-104-8-114" width={6} />
      <StrokedPath d="M0 52V112" color={color} width={13} />
    </Transform>
  );
}
