import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const FEATHERS = '#A070DC';
const WINGS = '#8050C4';
const TALONS = '#FFB02E';

export const owl = createSpecies({
  headBounds: { y: -26, radius: 162 },
  colors: {
    fur: FEATHERS,
    belly: '#EFDFFF',
    arm: '#9262D2',
    feathers: WINGS,
    leg: TALONS,
    foot: TALONS,
  },
  armType: 'wing',
  footType: 'talon',
  legRadii: [13, 10],
  torsoPath: mirrorPath('M0-200C60-200 84-170 86-118C88-60 56-27 0-27'),
  torsoMarkings: (
    <StrokedPath
      d="M-24-112q10 13 20 0M4-112q10 13 20 0M-37-91q9 13 19 0M-10-91q10 13 20 0M18-91q10 13 19 0M-24-70q10 13 20 0M4-70q10 13 20 0"
      color="#BD98EC"
      width={4.5}
    />
  ),
  headPath: mirrorPath('M0-94C74-94 122-66 124 6C126 72 78 100 0 100'),
  headMarkings: (
    <>
      <path
        d={mirrorPath('M0-34C26-76 110-66 110 8C110 62 60 86 0 84')}
        fill={CREAM}
        stroke={WINGS}
        strokeWidth="7"
      />
      <Symmetric>
        <Oval x={53} rx={39} fill="#FFE0A3" />
      </Symmetric>
      <StrokedPath d="M-10-72L0-62L10-72" color={WINGS} width={5} />
    </>
  ),
  ear: {
    x: 80,
    y: -66,
    rotation: 24,
    element: (
      <ShadedPath
        d="M-44 4C-30-20-6-30 0-64Q4-72 10-62Q18-46 17-34Q26-38 31-46Q37-48 37-38C38-14 30 6 20 22Z"
        fill={WINGS}
        lightOffset={[-5, -3]}
      />
    ),
  },
  face: {
    eyeX: 53,
    eyeY: 0,
    eyeScale: 1.3,
    browY: -33,
    hasSclera: true,
    mouthY: 44,
    cheekX: 74,
    cheekY: 50,
  },
  beak: {
    upperPath: mirrorPath('M0-20C13-20 24-8 27 2Q12 6 3 13Q1 15 0 15'),
    closedPath: mirrorPath('M0 0L18 2Q10 24 0 25'),
    color: TALONS,
    lowerColor: '#F08A1D',
    openingScale: 0.8,
  },
  tail: (
    <ShadedPath
      d="M0-20L-62-14C-80-8-74 8-60 8C-76 18-66 32-50 28C-54 42-36 44-26 36L10 20Z"
      fill={WINGS}
      lightOffset={[-3, -6]}
    />
  ),
});
