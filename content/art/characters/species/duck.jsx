import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { mirrorPath } from '../geometry.js';
import { createSpecies } from './createSpecies.js';

const FEATHERS = '#FFDB43';
const BILL = '#FF9430';

export const duck = createSpecies({
  headBounds: { y: -20, radius: 144 },
  colors: { fur: FEATHERS, belly: '#FFF3B0', feathers: '#FFC629', leg: BILL, foot: BILL },
  armType: 'wing',
  footType: 'webbed',
  legRadii: [12, 10],
  torsoPath: mirrorPath('M0-190C42-190 62-160 76-118C92-62 60-31 0-31'),
  headPath: mirrorPath('M0-102C64-102 108-58 114 6C120 68 72 100 0 100'),
  behindHead: (
    <path
      d="M-16-92C-40-104-40-126-22-122Q-12-118-8-110C-14-146 18-152 14-112C28-134 54-118 18-92Z"
      fill={FEATHERS}
    />
  ),
  face: { eyeX: 50, eyeY: -4, mouthY: 46, cheekX: 80, cheekY: 32 },
  beak: {
    upperPath: mirrorPath('M0-24C20-24 24-8 44-8C58-8 56 6 42 9Q22 14 0 14'),
    closedPath: mirrorPath('M0 0L42 6Q30 27 0 27'),
    color: BILL,
    lowerColor: '#F2761C',
    openingScale: 1,
  },
  tail: (
    <ShadedPath
      d="M20 32C-40 36-84 22-98-18Q-98-28-86-22L-72-14Q-76-32-62-26Q-30-6 10-16Z"
      fill={FEATHERS}
      lightOffset={[-3, -8]}
    />
  ),
});
