import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#E0995A';
const HOOVES = '#6B4140';

export const deer = createSpecies({
  headBounds: { y: -44, radius: 182 },
  colors: { fur: FUR, paw: HOOVES },
  armType: 'hoof',
  footType: 'hoof',
  legRadii: [27, 17],
  torsoPath: mirrorPath('M0-190C42-190 62-160 71-116C80-60 56-31 0-31'),
  torsoMarkings: (
    <Symmetric>
      <Oval x={60} y={-88} rx={5} fill={CREAM} />
      <Oval x={56} y={-68} rx={4} fill={CREAM} />
    </Symmetric>
  ),
  headPath: mirrorPath('M0-98C62-98 104-60 111 4C117 62 62 100 0 100'),
  headMarkings: (
    <g fill={CREAM}>
      <path d={mirrorPath('M0 24C26 24 18-30 52-30C84-30 88 10 78 34C70 60 66 104 0 104')} />
      <Oval y={-72} rx={7} ry={8} />
      <Symmetric>
        <Oval x={23} y={-60} rx={6} />
        <Oval x={30} y={-80} rx={4} />
      </Symmetric>
      <Oval y={-46} rx={4.5} />
    </g>
  ),
  behindHead: (
    <Symmetric>
      <StrokedPath
        d="M38-86C40-116 50-136 68-156M46-120Q66-116 84-126M54-138Q40-146 38-162"
        color="#96603F"
        width={15}
      />
    </Symmetric>
  ),
  ear: {
    x: 88,
    y: -48,
    rotation: 62,
    droopRotation: 40,
    element: (
      <Ear
        path={mirrorPath('M0-92C16-92 52-40 18 14L0 14')}
        innerPath={mirrorPath('M0-72C10-70 30-36 8 0L0 0')}
        color={FUR}
        innerColor="#FFD3C7"
      />
    ),
  },
  face: { eyeX: 50, eyeScale: 1.06, cheekX: 76 },
  nose: <Nose color={HOOVES} scale={0.95} />,
  tail: (
    <ShadedPath d="M0 20C-40 26-66 2-66-32Q-30-34 0-12Z" fill={CREAM} lightOffset={[-2, -5]}>
      <path d="M0 6Q-44 2-68-36L0-40Z" fill={FUR} />
    </ShadedPath>
  ),
});
