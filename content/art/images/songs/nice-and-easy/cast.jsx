import { Character } from '../../../characters/Character.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Hibiscus } from './Jungle.jsx';

function StrawHat() {
  return (
    <Transform rotation={-6}>
      <ShadedOval rx={142} ry={26} fill="#F2B850" />
      <ShadedPath d="M-76-2C-80-96 80-96 76-2Q0 16-76-2Z" fill="#FFD77A">
        <StrokedPath d="M-80-14Q0 6 80-14" color={COLORS.red} width={20} />
        <StrokedPath d="M-80-30Q0-10 80-30" color={COLORS.pine} width={9} />
      </ShadedPath>
    </Transform>
  );
}

export function Moss(props) {
  return <Character species="turtle" hat={<StrawHat />} neck="flower-garland" {...props} />;
}

export function Clover(props) {
  return (
    <Character
      species="rabbit"
      neck="flower-garland"
      hat={<Hibiscus x={-74} y={4} scale={0.5} color={COLORS.red} />}
      {...props}
    />
  );
}
