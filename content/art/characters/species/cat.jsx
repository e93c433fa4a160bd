import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { PINK } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#A9AEDC';
const STRIPES = '#7C7FBD';
const BIB = '#FBF8FF';

export const cat = createSpecies({
  headBounds: { y: -24, radius: 162 },
  colors: { fur: FUR, belly: BIB, paw: BIB },
  headPath: mirrorPath('M0-94C66-94 116-60 125 8C132 68 76 100 0 100'),
  headMarkings: (
    <>
      <path d={mirrorPath('M0-6C12-6 14 26 38 34C70 46 62 104 0 104')} fill={BIB} />
      <StrokedPath d="M0-98V-56" color={STRIPES} width={13} />
      <Symmetric>
        <StrokedPath d="M28-96L24-66M150-16L106-8M150 8L110 12" color={STRIPES} width={11} />
      </Symmetric>
    </>
  ),
  ear: {
    x: 72,
    y: -60,
    rotation: 28,
    element: (
      <Ear
        path={mirrorPath('M0-78C12-78 44-30 44 16L0 16')}
        innerPath={mirrorPath('M0-56C6-56 25-22 25 6L0 6')}
        color={FUR}
      />
    ),
  },
  face: { whiskerColor: '#565397', eyeScale: 1.06, mouthY: 48, cheekX: 78 },
  nose: <Nose color={PINK} scale={0.75} />,
  tail: (
    <Tube
      points={[
        [0, 8],
        [-62, 8],
        [-94, -44],
        [-122, -98],
      ]}
      radii={[14, 16, 18]}
      color={FUR}
      bands={[
        { from: 0.35, to: 0.42, color: STRIPES },
        { from: 0.58, to: 0.64, color: STRIPES },
        { from: 0.84, to: 1, color: BIB },
      ]}
    />
  ),
});
