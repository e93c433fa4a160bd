import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Ear } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { createSpecies } from './createSpecies.js';

const FUR = '#FF8636';
const SOCKS = '#6B3540';

export const fox = createSpecies({
  headBounds: { y: -44, radius: 172 },
  colors: { fur: FUR, paw: SOCKS },
  headPath: mirrorPath(
    'M0-97C58-97 100-68 112-18Q120 6 140 18Q146 24 138 28L126 33L133 45Q136 51 128 54C100 86 56 100 0 100',
  ),
  headMarkings: (
    <path d={mirrorPath('M0 34C26 34 14-30 54-30C90-30 88 14 180 16L180 120L0 120')} fill={CREAM} />
  ),
  ear: {
    x: 66,
    y: -66,
    rotation: 20,
    element: (
      <Ear
        path={mirrorPath('M0-102C14-102 52-44 42 16L0 16')}
        innerPath={mirrorPath('M0-68C8-68 28-30 22 6L0 6')}
        color={FUR}
        innerColor="#FFD9C2"
      >
        <path d="M-40-62Q0-86 40-62V-110H-40Z" fill={SOCKS} />
      </Ear>
    ),
  },
  nose: <Nose y={32} />,
  tail: (
    <ShadedPath
      d="M10 20C-50 50-132 22-142-50C-146-82-136-112-146-138Q-146-146-137-143C-84-130-52-98-44-62C-38-36-20-24 10-24Z"
      fill="#F2712B"
    >
      <path
        d="M-160-56L-128-72L-116-54L-102-82L-80-72L-80-96L-50-104L-100-170H-160Z"
        fill={CREAM}
        stroke={CREAM}
        strokeWidth="6"
      />
    </ShadedPath>
  ),
});
