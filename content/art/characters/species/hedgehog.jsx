import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { createLobedPath, mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { RoundEar } from '../parts/Ear.jsx';
import { Nose } from '../parts/Nose.jsx';
import { Oval } from '../parts/Oval.jsx';
import { createSpecies } from './createSpecies.js';

const SKIN = '#FBDDB0';
const SPIKES = '#7A4A3A';
const INNER_SPIKES = '#A0664A';

function Spikes({ y, radiusX, radiusY, lobeCount }) {
  const shape = { lobeCount, lobeHeight: 28, roundness: 0.05 };
  return (
    <Transform y={y}>
      <ShadedPath
        d={createLobedPath({ ...shape, radiusX, radiusY })}
        fill={SPIKES}
        lightOffset={[-5, -5]}
      />
      <path
        d={createLobedPath({ ...shape, radiusX: radiusX - 22, radiusY: radiusY - 22 })}
        fill={INNER_SPIKES}
        transform="scale(1 -1)"
      />
    </Transform>
  );
}

export const hedgehog = createSpecies({
  headBounds: { y: -10, radius: 166 },
  colors: { fur: SKIN, paw: '#EDBF8A', pad: '#C98A62', foot: '#DDA571' },
  headPath: mirrorPath('M0-94C62-94 106-56 113 8C119 70 72 100 0 100'),
  behindHead: <Spikes y={-10} radiusX={134} radiusY={116} lobeCount={19} />,
  behindTorso: <Spikes y={-134} radiusX={106} radiusY={74} lobeCount={17} />,
  headMarkings: (
    <>
      <path
        d={mirrorPath('M0-36Q14-48 20-64L38-50Q48-60 50-72L76-56L82-70L170-50L170-120L0-120')}
        fill={INNER_SPIKES}
        stroke={INNER_SPIKES}
        strokeWidth="5"
      />
      <Oval y={56} rx={44} ry={38} fill={CREAM} />
    </>
  ),
  overHead: <StrokedPath d="M-82-62C-46-104 46-104 82-62" color={INNER_SPIKES} width={10} />,
  frontEar: { x: 94, y: -48, rotation: 52, element: <RoundEar radius={21} color={SKIN} /> },
  face: { eyeX: 48, eyeY: 6, cheekX: 75 },
  nose: <Nose scale={0.9} y={32} />,
  hatAnchor: { y: -82 },
});
