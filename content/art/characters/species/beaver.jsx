import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { mirrorPath } from '../geometry.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#A15C3B';
const MUZZLE = '#F2C998';
const DARK_FUR = '#6E3F35';

export const beaver = createSpecies({
  headBounds: { y: -10, radius: 148 },
  colors: { fur: FUR, belly: '#E3AE78', foot: DARK_FUR, pad: MUZZLE },
  torsoPath: mirrorPath('M0-190C44-190 64-160 76-116C92-58 62-31 0-31'),
  headPath: mirrorPath('M0-96C58-96 96-68 105-14C140 44 100 100 0 100'),
  behindHead: (
    <path
      d="M-24-90Q-28-108-18-114L-6-102Q-2-120 10-122L12-102Q22-112 32-108L24-88Z"
      fill={FUR}
      stroke={FUR}
      strokeWidth="4"
    />
  ),
  headMarkings: (
    <g fill={MUZZLE}>
      <Symmetric>
        <Oval x={26} y={44} rx={35} ry={28} />
      </Symmetric>
      <Oval y={66} rx={42} ry={30} />
    </g>
  ),
  ear: {
    x: 84,
    y: -60,
    rotation: 48,
    element: <RoundEar radius={24} color={FUR} innerColor={DARK_FUR} />,
  },
  face: {
    eyeX: 50,
    eyeY: -6,
    incisorScale: 1.12,
    mouthY: 48,
    mouthScale: [1.1, 1.1],
    cheekX: 86,
    cheekY: 36,
  },
  nose: <Nose scale={1.4} y={24} />,
  tail: (
    <Transform rotation={-58} y={16}>
      <ShadedPath d={mirrorPath('M0-166C58-166 56-76 18-24L16 10L0 10')} fill={DARK_FUR}>
        <StrokedPath
          d="M-50-150L50-70M-50-118L50-38M-30-166L50-102M-50-86L30-22M50-150L-50-70M50-118L-50-38M30-166L-50-102M50-86L-30-22"
          color="#925A45"
        />
      </ShadedPath>
    </Transform>
  ),
});
