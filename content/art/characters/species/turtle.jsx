import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { mirrorPath } from '../geometry.js';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { createSpecies } from './createSpecies.js';

const SKIN = '#8FDDA0';
const SHELL = '#23946E';
const PLASTRON = '#FFE59A';

function Shell() {
  return (
    <ShadedPath d={mirrorPath('M0-212C84-212 128-160 128-98C128-48 84-26 0-26')} fill={SHELL}>
      <Symmetric>
        <path
          d="M62-188Q92-178 106-152L80-138L56-160ZM112-138Q120-114 118-92L88-90L84-124ZM115-78Q108-54 82-44L70-58L88-78Z"
          fill="#4DBD84"
          stroke="#4DBD84"
          strokeWidth="3"
        />
      </Symmetric>
      <Oval y={-110} rx={84} ry={82} fill="#E0AE4F" />
    </ShadedPath>
  );
}

export const turtle = createSpecies({
  headBounds: { y: 34, radius: 174 },
  colors: { fur: SKIN, belly: PLASTRON, pad: '#D9F7C9' },
  footType: 'stump',
  legRadii: [27, 27, 17],
  headPath: mirrorPath('M0-98C62-98 102-58 108 4C116 68 70 100 0 100'),
  headMarkings: (
    <g fill="#62C486">
      <Oval x={8} y={-74} rx={15} ry={10} />
      <Oval x={40} y={-64} rx={9} ry={7} rotation={30} />
      <Oval x={18} y={-52} rx={6} ry={5} />
    </g>
  ),
  behindTorso: <Shell />,
  behindPortrait: (
    <Transform y={176} scale={1.32}>
      <Shell />
    </Transform>
  ),
  torsoMarkings: (
    <>
      <path d={mirrorPath('M0-152C30-152 70-122 70-84C70-44 40-26 0-26')} fill={PLASTRON} />
      <StrokedPath
        d="M0-149V-30M-56-116Q0-104 56-116M-66-82Q0-66 66-82"
        color="#E8BC5E"
        width={4.5}
      />
    </>
  ),
  face: {
    eyeX: 48,
    hasMuzzle: false,
    mouthY: 44,
    mouthScale: [1.15, 1.05],
    cheekX: 74,
    cheekY: 38,
    cheekOpacity: 0.9,
  },
  nose: (
    <Symmetric>
      <Oval x={7} y={27} rx={2.6} ry={3.4} fill={SHELL} />
    </Symmetric>
  ),
  tail: (
    <Tube
      points={[
        [-20, 16],
        [-60, 28],
        [-90, 20],
      ]}
      radii={[18, 6]}
      color={SKIN}
    />
  ),
  hatAnchor: { scale: 0.95 },
});
