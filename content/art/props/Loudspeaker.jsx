import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin, with radius 70. */
export function SpeakerCone({ color = COLORS.gold, ...transform }) {
  return (
    <Transform {...transform}>
      <circle r={66} fill="#1D1240" stroke={color} strokeWidth={9} />
      <circle r={46} fill="#3B2F6B" stroke="#54478C" strokeWidth={4} />
      <ShadedOval rx={21} fill={color} />
      <Gloss d="M-48-20Q-40-42-18-49" width={5} opacity={0.35} />
    </Transform>
  );
}

/** A cabinet with its origin at bottom center; 190 units wide and 240 high. */
export function Loudspeaker({ color = COLORS.plum, coneColor, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-120} width={190} height={240} radius={18} fill={color} />
      <Gloss d="M-82-170V-218Q-82-228-70-228" width={5} opacity={0.3} />
      <SpeakerCone y={-88} color={coneColor} />
      <Symmetric>
        <SpeakerCone x={40} y={-196} scale={0.36} color={coneColor} />
      </Symmetric>
    </Transform>
  );
}
