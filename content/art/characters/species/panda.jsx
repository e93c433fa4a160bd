import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { WHITE } from '../palette.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#FFFDFA';
const PATCH = '#3F3560';

export const panda = createSpecies({
  sceneScale: 1.12,
  headBounds: { y: -22, radius: 160 },
  colors: { fur: FUR, belly: FUR, arm: PATCH },
  torsoPath: mirrorPath('M0-190C48-190 68-160 78-116C90-60 62-31 0-31'),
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
    element: <RoundEar radius={38} color={PATCH} innerColor="#5A4E80" />,
  },
  face: { hasSclera: true, eyeScale: 0.88, lidColor: WHITE, browY: -52, cheekX: 86, cheekY: 54 },
  nose: <Nose scale={1.05} y={33} />,
  tail: <Oval x={-24} y={20} rx={16} fill={PATCH} />,
});
