import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { SPECIES } from '../../../characters/species/index.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';

const JAW_PATH = 'M98 50C86 152-86 152-98 50Z';

function Overalls({ color }) {
  return (
    <>
      <path d="M-120-84H-46V-122H46V-84H120V0H-120Z" fill={color} />
      <StrokedPath d="M-36-118L-44-180M36-118L44-180" color={color} width={17} />
      <PolkaDots points="-33,-110 33,-110" radius={7} color={COLORS.lemon} />
      <path d="M-20-96H20C20-62-20-62-20-96Z" fill="white" opacity={0.45} />
    </>
  );
}

/** Returns species overrides that lower the chin to fit a mouth 1.5 times the rig's size. */
function getOpenJaw({ headPath, headMarkings, face, colors }) {
  return {
    headPath: headPath + JAW_PATH,
    headMarkings: (
      <>
        {headMarkings}
        <ellipse cy={78} rx={64} ry={48} fill={colors.belly} />
      </>
    ),
    face: { ...face, mouthScale: [1.5, 1.5] },
  };
}

const OVERALLS_COLORS = { bear: COLORS.red, lion: '#3D7BE8', mouse: COLORS.mint };

export function Playmate({ species, isJawOpen = true, ...props }) {
  return (
    <Character
      species={{
        ...dressSpecies(species, {
          color: '#FFFFFF',
          isSleeveless: true,
          trouserColor: OVERALLS_COLORS[species],
          markings: <Overalls color={OVERALLS_COLORS[species]} />,
        }),
        ...(isJawOpen && getOpenJaw(SPECIES[species])),
      }}
      expression={{ base: 'open-wide', mouth: 'laugh' }}
      {...props}
    />
  );
}
