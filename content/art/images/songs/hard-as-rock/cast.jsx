import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';

const LEATHER_JACKET = dressSpecies('lion', {
  color: '#4A4480',
  sleeveColor: '#625BA3',
  trouserColor: '#3472D6',
  markings: (
    <>
      <path d="M-26-180H26L20-50H-20Z" fill="white" />
      <PolkaDots points="-40,-140 -44,-120 -42,-100 40,-140 44,-120 42,-100" radius={4} />
    </>
  ),
});
const DENIM_VEST = dressSpecies('hedgehog', {
  color: '#1FB8D9',
  isSleeveless: true,
  trouserColor: '#3472D6',
  markings: <path d="M-26-180H26L32-50H-32Z" fill={COLORS.ink} />,
});

export function RockerSunny(character) {
  return <Character species={LEATHER_JACKET} {...character} />;
}

export function RockerHazel(character) {
  return (
    <Character
      species={DENIM_VEST}
      hat={<path d="M-92 20Q0-12 92 20L132-2L126 24L148 44L100 42Q0 12-102 42Z" fill="#F5283F" />}
      {...character}
    />
  );
}
