import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Fedora } from '../../../props/Fedora.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';

const TRENCH_COAT = dressSpecies('raccoon', {
  color: '#E3AC5F',
  sleeveColor: '#D69B4D',
  markings: (
    <>
      <path d="M-30-175H30L0-104Z" fill="white" />
      <path d="M-8-162H8L4-150L11-124L0-106L-11-124L-4-150Z" fill={COLORS.crimson} />
      <Symmetric>
        <path d="M26-175L62-158L40-140L48-128L0-96Z" fill="#F7CF8C" />
      </Symmetric>
      <StrokedPath d="M-110-84Q0-66 110-84" color="#9C6534" width={16} />
      <StrokedPath d="M0-70V-20" color="#9C6534" />
      <rect
        x={-12}
        y={-86}
        width={24}
        height={21}
        rx={4}
        fill="none"
        stroke={COLORS.lemon}
        strokeWidth={5}
      />
    </>
  ),
});

export function AgentZiggy(character) {
  return (
    <Character
      species={TRENCH_COAT}
      hat={<Fedora rotation={-6} y={2} color="#4A4287" />}
      {...character}
    />
  );
}
