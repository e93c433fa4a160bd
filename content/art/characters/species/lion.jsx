import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { createLobedPath, mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#FFC44D';
const MANE = '#DE6A28';
const INNER_MANE = '#F28C33';

export const lion = createSpecies({
  headBounds: { y: -4, radius: 168 },
  colors: { fur: FUR, pad: INNER_MANE },
  headPath: mirrorPath('M0-94C62-94 104-58 111 6C117 70 70 100 0 100'),
  behindHead: (
    <Transform y={-4}>
      <ShadedPath
        d={createLobedPath({
          radiusX: 142,
          radiusY: 126,
          lobeCount: 13,
          lobeHeight: 23,
          roundness: 0.75,
        })}
        fill={MANE}
      >
        <path
          d={createLobedPath({
            radiusX: 120,
            radiusY: 104,
            lobeCount: 13,
            lobeHeight: 19,
            roundness: 0.6,
          })}
          fill={INNER_MANE}
          transform="scale(1 -1)"
        />
      </ShadedPath>
    </Transform>
  ),
  headMarkings: (
    <g fill={CREAM}>
      <Symmetric>
        <Oval x={22} y={50} rx={30} ry={26} />
      </Symmetric>
      <Oval y={70} rx={36} ry={26} />
    </g>
  ),
  overHead: (
    <path
      d="M-48-96C-40-72-22-64-12-74Q-4-54 10-56Q22-62 22-76C34-70 48-82 48-96Q0-112-48-96Z"
      fill={INNER_MANE}
    />
  ),
  torsoMarkings: (
    <path d={mirrorPath('M0-190L34-190Q36-152 24-138L16-146Q12-130 0-122')} fill={MANE} />
  ),
  ear: {
    x: 78,
    y: -66,
    rotation: 40,
    element: <RoundEar radius={29} color={FUR} innerColor="#F79A5B" />,
  },
  face: { eyeX: 49, eyeY: 0, cheekX: 77, cheekY: 38 },
  nose: <Nose color="#8A4232" scale={1.15} y={30} />,
  tail: (
    <>
      <Tube
        points={[
          [0, 10],
          [-70, 14],
          [-112, -34],
        ]}
        radii={[11, 9]}
        color={FUR}
      />
      <ShadedPath
        d="M-108-20C-142-18-148-56-130-88C-120-70-90-66-90-42Q-90-24-108-20Z"
        fill={MANE}
        lightOffset={[-5, -5]}
      />
    </>
  ),
  hatAnchor: { y: -80 },
});
