import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { mirrorPath } from '../geometry.js';
import { Ear } from '../parts/Ear.jsx';
import { createSpecies } from './createSpecies.js';

const SKIN = '#9DBCEB';

export const elephant = createSpecies({
  headBounds: { y: -14, radius: 210 },
  colors: { fur: SKIN, belly: '#D3E4FB', pad: '#FFD9E2' },
  armType: 'stump',
  footType: 'stump',
  legRadii: [33, 30, 17],
  torsoPath: mirrorPath('M0-190C50-190 72-160 81-116C92-60 64-31 0-31'),
  headPath: mirrorPath('M0-102C62-102 106-62 111 2C117 68 72 100 0 100'),
  behindHead: (
    <StrokedPath d="M0-98V-120M-6-98Q-10-110-20-114M6-98Q10-110 20-114" color="#7595D1" width={5} />
  ),
  ear: {
    x: 88,
    y: -14,
    rotation: 0,
    droopRotation: 16,
    element: (
      <Ear
        path="M-14-44C14-96 104-102 116-30C124 16 98 44 82 72C62 106 8 96-14 44Z"
        innerPath="M0-28C24-72 86-74 94-24C99 8 80 30 66 54C52 78 18 70 0 36Z"
        color="#8DAEE3"
        innerColor="#FFC6D6"
      />
    ),
  },
  hasTrunk: true,
  face: {
    eyeY: -6,
    hasMuzzle: false,
    mouthX: 34,
    mouthY: 56,
    mouthScale: [0.85, 0.85],
    cheekY: 30,
  },
});
