import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { WHITE } from '../palette.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#FFFDFA';
const PATCH = '#483D6B';

export const panda = createSpecies({
  headBounds: { y: -22, radius: 160 },
  colors: { fur: FUR, belly: FUR, arm: '#554A7B', leg: '#41365F', foot: '#554A7B' },
  torsoPath: mirrorPath('M0-190C48-190 72-160 83-114C94-56 62-27 0-27'),
  hasRim: true,
  legRadii: [32, 29, 17],
  torsoMarkings: <path d="M-110-200H110V-136Q0-108-110-136Z" fill={PATCH} />,
  headMarkings: (
    <Symmetric>
      <Oval x={55} y={7} rx={31} ry={38} rotation={-30} fill={PATCH} />
    </Symmetric>
  ),
  ear: {
    x: 78,
    y: -68,
    rotation: 38,
    element: <RoundEar radius={38} color={PATCH} innerColor="#66598F" />,
  },
  face: {
    hasSclera: true,
    eyeScale: 0.94,
    closedEyeColor: WHITE,
    browY: -49,
    cheekX: 86,
    cheekY: 54,
  },
  nose: <Nose scale={1.05} y={33} />,
  tail: <Oval x={-24} y={20} rx={16} fill={PATCH} />,
});
