import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';

/** Wings open; 220 units wide and 186 tall. */
export function Butterfly({
  color = COLORS.pink,
  lowerColor = COLORS.purple,
  expression = 'happy',
  ...transform
}) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <ShadedPath
          d="M6-76C60-96 100-62 88-24C76 12 14 6 6-56Z"
          fill={lowerColor}
          lightOffset={[-4, -8]}
        >
          <circle cx="54" cy="-38" r="18" fill={COLORS.aqua} />
          <circle cx="54" cy="-38" r="8" fill="white" />
        </ShadedPath>
        <ShadedPath
          d="M6-88C26-160 86-190 106-156C126-116 92-58 6-72Z"
          fill={color}
          lightOffset={[-4, -8]}
        >
          <path d="M30-92C44-132 76-156 86-138C96-116 70-90 30-92Z" fill={COLORS.gold} />
          <circle cx="70" cy="-122" r="9" fill={COLORS.orange} />
          <PolkaDots points="90,-157 101,-136 98,-114 84,-96" radius={4} />
        </ShadedPath>
      </Symmetric>
      <ShadedOval y={-58} rx={16} ry={44} fill={COLORS.indigo}>
        <Gloss d="M-16-6Q0 2 16-6M-16 14Q0 22 16 14" width={5} opacity={0.4} />
      </ShadedOval>
      <Antennae y={-144} scale={0.9} color={COLORS.indigo} />
      <ShadedOval y={-116} rx={35} ry={31} fill="#FFE6B8" />
      <PropFace expression={expression} y={-118} scale={0.78} />
    </Transform>
  );
}
