import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { mirrorPath } from '../geometry.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#C27E42';
const MUZZLE = '#FADFB5';

export const bear = createSpecies({
  headBounds: { y: -22, radius: 160 },
  colors: { fur: FUR, belly: MUZZLE, pad: MUZZLE },
  torsoPath: mirrorPath('M0-190C48-190 74-160 85-114C96-56 62-26 0-26'),
  legRadii: [33, 29, 17],
  headMarkings: <Oval y={52} rx={49} ry={42} fill={MUZZLE} />,
  ear: {
    x: 78,
    y: -68,
    rotation: 36,
    element: <RoundEar radius={38} color={FUR} innerColor="#F0BE8C" />,
  },
  face: { eyeX: 54, eyeY: 0, cheekX: 84, cheekY: 38 },
  nose: <Nose scale={1.25} y={29} />,
  tail: <ShadedOval x={-24} y={20} rx={17} fill="#A66535" />,
});
