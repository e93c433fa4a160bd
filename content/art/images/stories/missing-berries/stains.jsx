import { SPECIES } from '../../../characters/species/index.js';
import { Droplet } from '../../../props/Droplet.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** A splat of juice around a mouth, in head coordinates. */
function MouthStain() {
  const color = '#6385FF';
  return (
    <g transform="scale(1.15 1)">
      <path
        d="M-30 48Q-10 56 4 48Q22 38 32 50C50 38 62 56 44 66C60 78 44 92 32 84C32 104 10 104 8 94C0 108-22 104-20 88C-36 100-52 84-38 72C-62 66-50 40-30 48Z"
        fill={color}
      />
      <PolkaDots points="-56,80 58,78" radius={5} color={color} />
    </g>
  );
}

/** Returns Character's `species` prop for an animal with juice around its mouth. */
export function createStainedSpecies(speciesId, colorOverrides) {
  const { colors, headMarkings } = SPECIES[speciesId];
  return {
    base: speciesId,
    colors: { ...colors, ...colorOverrides },
    headMarkings: (
      <>
        {headMarkings}
        <MouthStain />
      </>
    ),
  };
}

/** Centered on the origin with the toes up; 64 units wide. */
export function PawPrint(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M0-10C16-10 28 12 20 22Q12 28 0 24Q-12 28-20 22C-28 12-16-10 0-10Z"
        fill={PALETTE.juice}
      />
      <PolkaDots points="-26,-12 -10,-26 10,-26 26,-12" radius={8.5} color={PALETTE.juice} />
    </Transform>
  );
}

/** Drops that fall `height` units into a puddle at the origin. */
export function JuiceDrip({ height = 70, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={30} ry={9} fill={PALETTE.juice} />
      <Droplet y={-height * 0.3} scale={0.7} color={PALETTE.juice} />
      <Droplet x={4} y={-height} scale={0.55} color={PALETTE.juice} />
    </Transform>
  );
}
