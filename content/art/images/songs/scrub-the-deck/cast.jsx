import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';

function Headscarf({ color }) {
  return (
    <>
      <path
        d="M-100 20Q-150-16-164 16Q-140 36-106 28Q-150 50-132 74Q-104 62-100 20Z"
        fill={darkenColor(color)}
      />
      <ShadedPath d="M-110 34C-96-62 96-62 110 34Q0 2-110 34Z" fill={color}>
        <PolkaDots points="-66,4 -28,-18 8,2 44,-16 74,8" radius={7} />
      </ShadedPath>
    </>
  );
}

function SailorShirt({ color }) {
  return (
    <>
      <path d="M-120-200H120V-66Q0-44-120-66Z" fill="white" />
      <GridRepeat y={-150} rowCount={4} step={[0, 28]}>
        <StrokedPath d="M-120 0Q0 22 120 0" color={color} width={13} />
      </GridRepeat>
    </>
  );
}

const CAPTAIN_SPECIES = dressSpecies('lion', {
  color: COLORS.crimson,
  trouserColor: '#33277D',
  markings: (
    <path
      d="M26-190Q16-100 44-20H-44Q-16-100-26-190Z"
      fill="white"
      stroke={COLORS.lemon}
      strokeWidth={7}
    />
  ),
});

export function Pebble(props) {
  return (
    <Character
      species={{ base: 'penguin', torsoMarkings: <SailorShirt color={COLORS.red} /> }}
      hat={<Headscarf color={COLORS.red} />}
      {...props}
    />
  );
}

export function Ripple(props) {
  return (
    <Character
      species={{ base: 'otter', torsoMarkings: <SailorShirt color={COLORS.indigo} /> }}
      hat={<Headscarf color={COLORS.mint} />}
      {...props}
    />
  );
}

export function Sunny(props) {
  return <Character species={CAPTAIN_SPECIES} hat="pirate-hat" {...props} />;
}
