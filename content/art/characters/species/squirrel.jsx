import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#DE6B3A';
const LIGHT_FUR = '#F7A467';

export const squirrel = createSpecies({
  headBounds: { y: -42, radius: 160 },
  colors: { fur: FUR, pad: CREAM },
  headPath: mirrorPath('M0-96C54-96 94-64 104-12C136 44 98 100 0 100'),
  headMarkings: (
    <>
      <Symmetric>
        <Oval x={50} y={2} rx={27} ry={32} fill="#FFD2A1" />
      </Symmetric>
      <path d={mirrorPath('M0 26C30 14 92 10 102 52C106 90 50 108 0 108')} fill={CREAM} />
      <path d={mirrorPath('M0-100L16-100Q12-56 0-38')} fill="#B54E2E" />
    </>
  ),
  ear: {
    x: 60,
    y: -72,
    rotation: 16,
    element: (
      <Ear
        path="M-26 14C-38-24-22-46-10-58Q-18-72-10-84L-2-74Q2-92 14-96Q12-76 16-58C32-36 36-14 26 18Z"
        innerPath={mirrorPath('M0-44C12-36 20-14 12 6L0 6')}
        color={FUR}
        innerColor="#FFD2A1"
      >
        <path d="M-40-50Q0-62 40-50V-110H-40Z" fill="#B54E2E" />
      </Ear>
    ),
  },
  face: { eyeX: 50, eyeY: 2, incisorScale: 0.9, cheekX: 74, cheekY: 48 },
  nose: <Nose color="#6B3540" scale={0.8} />,
  tail: (
    <ShadedPath
      d="M10 26C-70 44-122-4-120-70Q-120-100-132-112C-176-96-200-134-190-174C-178-226-110-246-62-212C-6-172 8-100 10-40Z"
      fill="#C95630"
    >
      <StrokedPath
        d="M-34 0C-92-26-60-110-86-162C-106-200-160-190-158-156C-156-138-136-138-130-150"
        color={LIGHT_FUR}
        width={20}
      />
    </ShadedPath>
  ),
});
