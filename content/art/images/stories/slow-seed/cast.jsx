import { Character } from '../../../characters/Character.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function Collar() {
  return (
    <g>
      <StrokedPath d="M-54-4Q0 22 54-4" color={COLORS.blue} width={20} />
      <ShadedOval y={27} rx={14} fill={COLORS.gold} />
    </g>
  );
}

function MudSplashes() {
  return (
    <g fill={PALETTE.mud}>
      <path
        d="M4 20Q8 8 20 14Q34 12 32 26Q38 40 28 42Q20 42 20 32Q6 32 4 20Z"
        fill={PALETTE.soil}
      />
      <path
        d="M-84 52Q-70 42-60 54Q-44 58-54 70Q-64 82-74 70Q-92 68-84 52ZM-8-72Q4-84 14-72Q30-68 20-56Q10-48 2-56Q-14-58-8-72Z"
        opacity={0.85}
      />
      <PolkaDots points="-44,78 34,-62 60,66 -30,-64" radius={4.5} color={PALETTE.mud} />
    </g>
  );
}

function StrawHat() {
  return (
    <Transform rotation={-5}>
      <ShadedOval rx={146} ry={26} fill={COLORS.sand} />
      <ShadedPath d="M-78-2C-84-90 84-90 78-2Q0 16-78-2Z" fill="#FFE3A3">
        <StrokedPath d="M-84-14Q0 4 84-14" color={COLORS.red} width={20} />
      </ShadedPath>
    </Transform>
  );
}

export function Biscuit({ isMuddy, ...props }) {
  return (
    <Character species="dog" neck={<Collar />} glasses={isMuddy && <MudSplashes />} {...props} />
  );
}

export function Moss(props) {
  return <Character species="turtle" hat={<StrawHat />} glasses="round-glasses" {...props} />;
}

/** The detail to find on every page. Origin at its burrow; 90 units tall. */
export function Earthworm({ expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <ellipse rx={28} ry={9} fill={PALETTE.hole} />
      <StrokedPath d="M0-8C-16-30 14-40 4-62" color="#FF9DB5" width={24} />
      <StrokedPath d="M-13-18H6M-8-34L10-28" color={COLORS.pink} width={3} />
      <ShadedOval x={4} y={-66} rx={21} ry={19} fill="#FF9DB5" shadeOpacity={0.06} />
      <PropFace expression={expression} x={4} y={-68} scale={0.46} />
    </Transform>
  );
}

/** Arcs on the left of a wagging tail whose tip is at the origin. */
export function WagLines(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-24-34Q-50-6-40 30M-50-46Q-80-8-66 40" color="#FFFFFF" width={7} />
    </Transform>
  );
}
