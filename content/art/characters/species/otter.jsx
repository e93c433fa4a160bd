import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#A0765F';
const BIB = '#F8E7D2';

export const otter = createSpecies({
  headBounds: { y: -4, radius: 154 },
  colors: { fur: FUR, belly: BIB, paw: '#6E5049' },
  headPath: mirrorPath('M0-90C72-90 120-54 126 12C131 70 76 100 0 100'),
  headMarkings: (
    <>
      <path
        d={mirrorPath('M0 10C22 10 30 26 56 26C90 26 110 16 170 26L170 120L0 120')}
        fill={BIB}
      />
      <Symmetric>
        <Oval x={22} y={44} rx={28} ry={21} fill="#FFFAF2" />
        <StrokedPath d="M28 36h.1M38 41h.1M38 32h.1" color="#B89A85" />
      </Symmetric>
      <Symmetric>
        <Oval x={44} y={-38} rx={10} ry={6.5} fill="#BD9C87" />
      </Symmetric>
    </>
  ),
  ear: {
    x: 108,
    y: -38,
    rotation: 62,
    element: <RoundEar radius={21} color={FUR} innerColor="#6E5049" />,
  },
  face: { eyeX: 55, eyeY: -2, whiskerColor: '#6E5049', cheekY: 48, cheekX: 78 },
  nose: <Nose scale={1.3} y={26} />,
  tail: (
    <Tube
      points={[
        [6, 0],
        [-72, 16],
        [-142, -30],
      ]}
      radii={[30, 23, 8]}
      color="#8A6250"
    />
  ),
  hatAnchor: { y: -68 },
});
