import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';

/** The cross-eyed face that Clover and Milo imagine on a shadow, in character coordinates. */
export function MonsterFace() {
  return (
    <g>
      <PolkaDots points="-78,-220 78,-220" radius={14} color={COLORS.pink} opacity={0.75} />
      <circle cx={-34} cy={-266} r={33} fill="white" />
      <circle cx={32} cy={-260} r={26} fill="white" />
      <PolkaDots points="-21,-260 23,-264" radius={13} color={COLORS.ink} />
      <PolkaDots points="-25,-265 19,-269" radius={4.5} />
      <path d="M-15-200H-1V-181H-15ZM2-200H16V-183H2Z" fill="white" stroke="white" />
      <StrokedPath d="M-38-213Q0-186 38-215" color={COLORS.blush} width={6} />
      <ellipse cy={-222} rx={12} ry={9} fill={COLORS.blush} />
    </g>
  );
}
