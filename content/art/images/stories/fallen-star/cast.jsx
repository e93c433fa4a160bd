import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Antennae } from '../../../props/Antennae.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function Overalls() {
  return (
    <g>
      <path d="M-120-92H-42V-134H42V-92H120V0H-120Z" fill={PALETTE.overalls} />
      <StrokedPath d="M-32-130L-38-180M32-130L38-180" color={PALETTE.overalls} width={14} />
      <SmallBlossom y={-108} scale={0.7} color="#FFFFFF" />
      <PolkaDots points="-29,-122 29,-122" radius={6} color={PALETTE.starlight} />
    </g>
  );
}

const DRESSED_HEDGEHOG = dressSpecies('hedgehog', {
  color: PALETTE.sweater,
  markings: <Overalls />,
});

export function Hazel(props) {
  const colors = { ...DRESSED_HEDGEHOG.colors, leg: darkenColor(PALETTE.overalls, 0.1) };
  return <Character species={{ ...DRESSED_HEDGEHOG, colors }} {...props} />;
}

export function Fern(props) {
  return <Character species="deer" neck="cozy-scarf" {...props} />;
}

export function Dottie(props) {
  return <Character species="duck" neck="bow-tie" {...props} />;
}

/** The detail to find on every page. Faces right; 90 units long. */
export function Caterpillar({ expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <PolkaDots points="-36,-10 -8,-20 16,-12" radius={12} color="#FF9F45" />
      <PolkaDots points="-23,-17 5,-13" radius={12} color="#FFD166" />
      <Antennae x={28} y={-42} scale={0.4} color="#FF9F45" />
      <ShadedOval x={28} y={-28} rx={19} fill="#FFD166" />
      <PropFace x={29} y={-30} scale={0.42} expression={expression} />
    </Transform>
  );
}
