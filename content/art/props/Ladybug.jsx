import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';

/** Faces right; 210 units wide and 150 tall. */
export function Ladybug({ expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-66-28L-72-5H-64M-32-24L-34-5H-26M4-24L6-5H14"
        color={COLORS.plum}
        width={10}
      />
      <ShadedPath d="M-102-44C-102-170 58-170 58-44Q58-20-22-20Q-102-20-102-44Z" fill={COLORS.red}>
        <PolkaDots
          points="-66,-58 -22,-86 -14,-40 10,-124 -102,-80"
          radius={14}
          color={COLORS.plum}
        />
        <PolkaDots points="-58,-98 -32,-136" radius={10} color={COLORS.plum} />
      </ShadedPath>
      <Gloss d="M-76-104Q-68-118-54-124" width={6} />
      <Transform x={58} y={-62} rotation={8}>
        <Antennae y={-42} />
        <ShadedOval rx={50} ry={46} fill={COLORS.plum}>
          <ellipse cy="10" rx="42" ry="32" fill={COLORS.cream} />
        </ShadedOval>
        <PropFace expression={expression} y={5} scale={0.95} />
      </Transform>
    </Transform>
  );
}
