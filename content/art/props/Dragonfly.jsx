import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';
import { InsectWing } from './InsectWing.jsx';

/** Seen from above, head up; 230 units wide and 210 tall. */
export function Dragonfly({ expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <InsectWing x={6} y={-104} rotation={118} scale={1.02} color="#FFC2E0" />
        <InsectWing x={6} y={-112} rotation={80} scale={1.22} color="#A5DFFF" />
      </Symmetric>
      <ShadedPath d="M-16-100H16L10-10Q0 6-10-10Z" fill={COLORS.mint} lightOffset={[-6, 0]}>
        <StrokedPath
          d="M-18-70Q0-62 18-70M-18-48Q0-40 18-48M-18-26Q0-18 18-26"
          color={COLORS.indigo}
          width={8}
        />
      </ShadedPath>
      <ShadedOval y={-106} rx={23} ry={28} fill={COLORS.blue} />
      <Antennae y={-180} scale={0.7} color={COLORS.indigo} tipColor={COLORS.pink} />
      <ShadedOval y={-151} rx={42} ry={35} fill="#3FDDC4" />
      <PropFace expression={expression} y={-153} scale={0.92} />
    </Transform>
  );
}
