import { Character } from '../../../characters/Character.jsx';
import { Clip } from '../../../characters/parts/Clip.jsx';
import { SPECIES } from '../../../characters/species/index.js';
import { Starfish } from '../../../props/Starfish.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { PALETTE } from './palette.js';

const SWIMSUIT = (
  <Clip d="M-130-116H-70Q-40-118-40-190H-24Q-26-138 0-138Q26-138 24-190H40Q40-118 70-116H130V0H-130Z">
    <rect x={-130} y={-190} width={260} height={190} fill={PALETTE.cream} />
    <StrokedPath
      d="M-120-150Q0-116 120-150M-120-114Q0-80 120-114M-120-78Q0-44 120-78M-120-44Q0-10 120-44"
      color={PALETTE.swimsuit}
      width={19}
    />
  </Clip>
);

export function Bruno({ mouthScale = [1, 1], ...props }) {
  const face = { ...SPECIES.bear.face, mouthScale };
  return <Character species={{ base: 'bear', torsoMarkings: SWIMSUIT, face }} {...props} />;
}

export function Ripple(props) {
  return <Character species="otter" neck="flower-garland" {...props} />;
}

/** The detail to find on every page. */
export function PurpleStarfish(props) {
  return <Starfish color="#B873F5" scale={0.36} expression="happy" {...props} />;
}
