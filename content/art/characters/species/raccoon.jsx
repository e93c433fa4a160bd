import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { WHITE } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#9C9DB5';
const MASK = '#4A4168';
const LIGHT_FUR = '#F7F3FB';

export const raccoon = createSpecies({
  headBounds: { y: -16, radius: 160 },
  colors: { fur: FUR, belly: '#E6E2F0', paw: MASK },
  headPath: mirrorPath(
    'M0-95C60-95 102-66 114-18Q122 10 142 30Q146 37 137 39L124 41L127 54Q128 60 120 61C94 88 54 100 0 100',
  ),
  hasRim: true,
  headMarkings: (
    <>
      <path
        d={mirrorPath('M0-10C16-16 20-54 56-54C96-54 112-4 170 30L170 120L0 120')}
        fill={LIGHT_FUR}
      />
      <Symmetric>
        <path
          d="M14 4C20-18 36-29 56-28C84-26 104 4 120 30C96 48 68 44 48 36C32 30 14 22 14 4Z"
          fill={MASK}
        />
      </Symmetric>
      <path d={mirrorPath('M0-100L15-100Q8-40 10 24L0 24')} fill="#726E92" />
    </>
  ),
  ear: {
    x: 72,
    y: -62,
    rotation: 30,
    element: (
      <Ear
        path={mirrorPath('M0-70C22-70 44-30 38 16L0 16')}
        innerPath={mirrorPath('M0-52C12-52 26-22 22 8L0 8')}
        color="#DAD6E8"
        innerColor={MASK}
      />
    ),
  },
  face: {
    hasSclera: true,
    eyeScale: 0.92,
    closedEyeColor: WHITE,
    browY: -47,
    cheekX: 78,
    cheekY: 58,
  },
  nose: <Nose y={32} />,
  tail: (
    <Tube
      points={[
        [0, 4],
        [-72, -4],
        [-118, -74],
      ]}
      radii={[16, 36, 25]}
      color={FUR}
      bands={[
        [0.3, 0.4],
        [0.6, 0.7],
        [0.9, 1],
      ].map(([from, to]) => ({ from, to, color: MASK }))}
    />
  ),
});
