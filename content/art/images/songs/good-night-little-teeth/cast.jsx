import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Nightcap } from '../../../props/Nightcap.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';

const STRIPED_PAJAMAS = dressSpecies('panda', {
  color: '#FFA8C9',
  trouserColor: '#F08FBA',
  markings: (
    <>
      <GridRepeat x={-90} columnCount={7} step={[30, 0]}>
        <StrokedPath d="M0-180V-40" color="#FFE3EE" width={10} />
      </GridRepeat>
      <PolkaDots points="0,-134 0,-108 0,-82" radius={6} color={COLORS.purple} />
    </>
  ),
});

export function BedtimePoppy(character) {
  return (
    <Character
      species={STRIPED_PAJAMAS}
      hat={<Nightcap y={10} scale={1.55} rotation={-5} />}
      {...character}
    />
  );
}

export function BedtimeOlive(character) {
  return <Character species="owl" neck="cozy-scarf" {...character} />;
}
