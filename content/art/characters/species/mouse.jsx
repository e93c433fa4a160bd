import { mirrorPath } from '../geometry.js';
import { LIGHT_PINK, PINK } from '../palette.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#BDB2C9';

export const mouse = createSpecies({
  headBounds: { y: -40, radius: 186 },
  colors: { fur: FUR, belly: '#FFF3F4', paw: '#FFC4D2', pad: '#FF94B2' },
  torsoPath: mirrorPath('M0-190C40-190 60-160 71-114C82-58 56-30 0-30'),
  legRadii: [27, 16],
  headPath: mirrorPath('M0-92C58-92 100-54 112 8C122 66 66 100 0 100'),
  headMarkings: <Oval y={64} rx={52} ry={44} fill="#FFF3F4" />,
  ear: {
    x: 86,
    y: -58,
    rotation: 42,
    droopRotation: 36,
    element: <RoundEar radius={64} color={FUR} />,
  },
  face: { eyeX: 47, cheekX: 74, whiskerColor: '#75688F', incisorScale: 0.9 },
  nose: <Nose color={PINK} scale={0.9} />,
  tail: (
    <Tube
      points={[
        [0, 12],
        [-58, 22],
        [-98, -10],
        [-98, -58],
        [-134, -78],
      ]}
      radii={[9, 6]}
      color={LIGHT_PINK}
    />
  ),
});
