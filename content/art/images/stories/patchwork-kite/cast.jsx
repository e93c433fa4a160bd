import { Character } from '../../../characters/Character.jsx';
import { Ladybug } from '../../../props/Ladybug.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function EarBow() {
  return (
    <Transform x={-54} y={-6} rotation={-24}>
      <Symmetric>
        <ShadedPath
          d="M0 0C20-34 48-30 48 0S20 34 0 0Z"
          fill={PALETTE.kite}
          lightOffset={[-3, -6]}
        />
      </Symmetric>
      <ShadedOval rx={11} fill={PALETTE.kiteEdge} />
    </Transform>
  );
}

const SUNDRESS = (
  <g>
    <path
      d="M-130-112H-60Q-40-116-38-190H-24Q-24-142 0-142Q24-142 24-190H38Q40-116 60-112H130V0H-130Z"
      fill="#2F6FDB"
    />
    <PolkaDots
      points="-24,-120 24,-120 0,-94 -52,-90 52,-90 -26,-64 26,-64 -76,-64 0,-40"
      radius={7}
    />
  </g>
);

export function Juniper(props) {
  return <Character species="fox" neck="cozy-scarf" {...props} />;
}

export function Willow(props) {
  return (
    <Character species={{ base: 'cat', torsoMarkings: SUNDRESS }} hat={<EarBow />} {...props} />
  );
}

/** The detail to find on every page. */
export function FieldLadybug(props) {
  return <Ladybug scale={0.3} {...props} />;
}
