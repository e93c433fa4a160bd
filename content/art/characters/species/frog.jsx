import { Symmetric } from '../../shared/Symmetric.jsx';
import { mirrorPath } from '../geometry.js';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const SKIN = '#6FD24F';
const SPOTS = '#4DB843';
const BELLY = '#DDF7A1';

export const frog = createSpecies({
  headBounds: { y: 4, radius: 148 },
  colors: { fur: SKIN, belly: BELLY, foot: SPOTS },
  armType: 'frog',
  footType: 'webbed',
  legRadii: [34, 24, 13],
  headPath: mirrorPath(
    'M0-81Q10-81 20-80C36-126 108-114 104-58Q103-48 99-42C122-24 136 0 136 26C134 80 70 100 0 100',
  ),
  headMarkings: (
    <>
      <path d="M-170 2Q0 70 170 2V120H-170Z" fill={BELLY} />
      <g fill={SPOTS}>
        <Oval y={-40} rx={7} />
        <Oval x={-12} y={-24} rx={4.5} />
        <Oval x={11} y={-22} rx={3.5} />
      </g>
    </>
  ),
  face: {
    eyeX: 60,
    eyeY: -58,
    eyeScale: 1.22,
    browY: -28,
    hasSclera: true,
    hasMuzzle: false,
    mouthY: 22,
    mouthScale: [1.6, 1.3],
    cheekX: 90,
    cheekY: 16,
    cheekOpacity: 0.95,
  },
  nose: (
    <Symmetric>
      <Oval x={9} y={2} rx={3} ry={4} fill="#2F8A3C" />
    </Symmetric>
  ),
  hatAnchor: { y: -89, scale: 0.66 },
});
