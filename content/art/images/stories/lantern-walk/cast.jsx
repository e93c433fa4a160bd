import { Character } from '../../../characters/Character.jsx';
import { Snail } from '../../../props/Snail.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function Cape() {
  return (
    <g>
      <Symmetric>
        <ShadedPath
          d="M0-8H56Q80 4 84 32Q52 58 20 44Q6 32 0 12Z"
          fill={PALETTE.cape}
          lightOffset={[0, -7]}
        />
      </Symmetric>
      <ShadedOval y={14} rx={10} fill={PALETTE.light} />
    </g>
  );
}

function AcornCap() {
  return (
    <Transform y={-2} rotation={-6}>
      <StrokedPath d="M0-46Q0-72 16-80" color="#8F5233" width={13} />
      <ShadedPath d="M-58 2C-66-68 66-68 58 2Q0-10-58 2Z" fill="#C47F45" lightOffset={[-8, -6]}>
        <StrokedPath
          d="M-48-18q12 10 24-2q12 10 24-1q12 11 24 1q12 12 24 2M-36-36q12 10 24-1q12 10 24 0q12 11 24 1"
          color="#8F5233"
        />
      </ShadedPath>
    </Transform>
  );
}

export function Clover(props) {
  return <Character species="rabbit" neck={<Cape />} {...props} />;
}

export function Milo(props) {
  return <Character species="mouse" hat={<AcornCap />} neck="cozy-scarf" {...props} />;
}

/** The detail to find on every page. */
export function NightSnail(props) {
  return <Snail color="#FF7DB8" scale={0.3} {...props} />;
}
