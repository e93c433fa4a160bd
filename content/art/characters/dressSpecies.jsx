import { getEntry } from './getEntry.js';
import { SPECIES } from './species/index.js';

/**
 * Returns a `species` prop for the animal `speciesId` in a top of `color`. `markings` are in
 * character coordinates and clipped to the torso. Without `trouserColor` the legs stay bare.
 */
export function dressSpecies(
  speciesId,
  { color, sleeveColor = color, isSleeveless, trouserColor, markings },
) {
  const { colors } = getEntry(SPECIES, speciesId, 'speciesId');
  return {
    base: speciesId,
    colors: {
      ...colors,
      arm: isSleeveless ? colors.arm : sleeveColor,
      leg: trouserColor ?? colors.leg,
    },
    torsoMarkings: (
      <>
        <path d="M-130-200H130V0H-130Z" fill={color} />
        {markings}
        {trouserColor && <path d="M-130-72Q0-44 130-72V0H-130Z" fill={trouserColor} />}
      </>
    ),
  };
}
