import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { mirrorPath } from '../geometry.js';
import { WHITE } from '../palette.js';
import { createSpecies } from './createSpecies.js';

const FEATHERS = '#435AA8';
const FEET = '#FFA12E';

export const penguin = createSpecies({
  headBounds: { y: -12, radius: 142 },
  colors: { fur: FEATHERS, belly: WHITE, leg: FEET, foot: FEET },
  armType: 'flipper',
  footType: 'webbed',
  legRadii: [15, 12],
  torsoPath: mirrorPath('M0-200C56-200 78-168 86-116C94-52 62-20 0-20'),
  torsoMarkings: (
    <path d={mirrorPath('M0-150C30-150 60-116 60-80C60-44 36-28 0-28')} fill={WHITE} />
  ),
  headPath: mirrorPath('M0-102C66-102 112-58 117 6C122 70 76 100 0 100'),
  headMarkings: (
    <path
      d={mirrorPath('M0-10C12-10 14-58 52-58C88-58 102-14 102 24C102 76 56 104 0 104')}
      fill={WHITE}
    />
  ),
  behindHead: <StrokedPath d="M0-96Q-2-114-16-120M4-96Q8-118 22-124" color={FEATHERS} width={12} />,
  face: { eyeX: 50, mouthY: 44, cheekX: 73 },
  beak: {
    upperPath: mirrorPath('M0-19C14-19 26-8 30 1Q14 8 4 13Q2 14 0 14'),
    closedPath: mirrorPath('M0 0L24 2Q12 23 0 23'),
    color: FEET,
    lowerColor: '#F07F1D',
    openingScale: 0.82,
  },
  tail: <path d="M0-10Q-30 18-62 24Q-68 30-58 34Q-20 44 14 32Z" fill={FEATHERS} />,
});
