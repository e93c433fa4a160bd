import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { SPECIES } from '../../../characters/species/index.js';
import { Fedora } from '../../../props/Fedora.jsx';
import { PlumpLeaf } from '../../../props/PlumpLeaf.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const SHIRT_FRONT = (
  <>
    <path d="M-40-176H40L0-72Z" fill="white" />
    <StrokedPath d="M-42-170L0-70L42-170" color={COLORS.ink} width={8} />
    <PolkaDots points="0,-120 0,-102" radius={4} color={COLORS.ink} />
  </>
);
const GOLD_TUXEDO = {
  ...dressSpecies('cat', {
    color: '#FFB92E',
    sleeveColor: '#FFC94D',
    trouserColor: '#37305E',
    markings: SHIRT_FRONT,
  }),
  face: { ...SPECIES.cat.face, mouthScale: [1.35, 1.1] },
};
const TEAL_VEST = dressSpecies('dog', {
  color: '#14A3A0',
  sleeveColor: '#F4F0FF',
  trouserColor: '#37305E',
  markings: SHIRT_FRONT,
});

export function JazzWillow(character) {
  return <Character species={GOLD_TUXEDO} neck="bow-tie" expression="grin" {...character} />;
}

export function JazzBiscuit(character) {
  return (
    <Character
      species={TEAL_VEST}
      hat={<Fedora scale={0.72} y={-8} rotation={8} color="#4A4287" bandColor={COLORS.gold} />}
      {...character}
    />
  );
}

export function Rose(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0Q8 50 0 100" color={COLORS.green} width={7} />
      <PlumpLeaf x={4} y={66} scale={0.5} rotation={54} />
      <ShadedPath d="M-30-34Q0-56 30-34C42 26-42 26-30-34Z" fill="#FF3558" lightOffset={[-6, -4]} />
      <StrokedPath d="M-28-28Q10-18 14 6M28-28Q14-20 2-16M-12-36Q0-26 12-36" color="#A8103A" />
    </Transform>
  );
}
