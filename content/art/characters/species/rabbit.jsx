import { mirrorPath } from '../geometry.js';
import { PINK, WHITE } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Pompom } from '../parts/Pompom.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#F0E6FE';

export const rabbit = createSpecies({
  headBounds: { y: -70, radius: 182 },
  colors: { fur: FUR, belly: WHITE },
  headPath: mirrorPath('M0-98C58-98 98-62 108-10C138 48 96 100 0 100'),
  hasRim: true,
  headMarkings: <Oval y={56} rx={50} ry={38} fill={WHITE} />,
  ear: {
    x: 44,
    y: -78,
    rotation: 11,
    droopRotation: 62,
    element: (
      <Ear
        path={mirrorPath('M0-152C34-152 44-70 20 14L0 14')}
        innerPath={mirrorPath('M0-130C18-130 22-66 7-8L0-8')}
        color={FUR}
      />
    ),
  },
  face: { eyeX: 50, incisorScale: 0.95, mouthY: 48 },
  nose: <Nose color={PINK} scale={0.8} y={30} />,
  tail: <Pompom x={-30} y={20} scale={0.9} />,
});
