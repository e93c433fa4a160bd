import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#F2BC72';
const PATCH = '#A5633A';

export const dog = createSpecies({
  headBounds: { y: -8, radius: 162 },
  colors: { fur: FUR, paw: CREAM },
  headPath: mirrorPath('M0-100C62-100 104-64 113 4C122 70 74 100 0 100'),
  headMarkings: (
    <>
      <Oval x={55} y={-1} rx={33} ry={37} rotation={-14} fill="#D9924E" />
      <path d={mirrorPath('M0-104L16-104C8-50 8-4 26 16C74 30 70 104 0 104')} fill={CREAM} />
    </>
  ),
  frontEar: {
    x: 80,
    y: -78,
    rotation: -16,
    droopRotation: 12,
    element: (
      <ShadedPath
        d="M-16-12C14-28 42 4 48 52C54 98 36 124 12 120C-14 116-12 82-8 54C-4 26-30 0-16-12Z"
        fill={PATCH}
        lightOffset={[-7, -7]}
      />
    ),
  },
  face: { eyeX: 50, eyeY: 0, cheekX: 76, mouthY: 52 },
  nose: <Nose scale={1.35} y={30} />,
  tail: (
    <Tube
      points={[
        [0, 8],
        [-58, -2],
        [-90, -56],
      ]}
      radii={[15, 18, 10]}
      color={PATCH}
      bands={[{ from: 0.78, to: 1, color: CREAM }]}
    />
  ),
});
