import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { INK } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';
import { Beak } from './Beak.jsx';
import { Eye } from './Eye.jsx';
import { FACE_EFFECTS } from './faceEffects.jsx';
import { FacePlane } from './FacePlane.jsx';
import { Mouth } from './Mouth.jsx';
import { MOUTH_SHAPES } from './mouthShapes.js';
import { getTrunkPoints, Trunk } from './Trunk.jsx';

const BROW_PATHS = {
  raised: 'M-11-3Q1-11 13-2',
  flat: 'M-11 3Q0 1 12 3',
  worried: 'M-13-6Q-2 3 14 4',
  firm: 'M-15 9L13 0',
  angry: 'M-20 19Q-4 15 16 5',
};

function EyeAndBrow({ face, expression, gaze, isLeft }) {
  const selectSide = (value) => (Array.isArray(value) ? value[isLeft ? 0 : 1] : value);
  return (
    <Transform x={isLeft ? -face.eyeX : face.eyeX} y={face.eyeY} scale={face.eyeScale}>
      <Eye shapeName={selectSide(expression.eyes)} isLeft={isLeft} gaze={gaze} face={face} />
      {expression.brows && (
        <Transform y={face.browY} isMirrored={isLeft}>
          <StrokedPath d={BROW_PATHS[selectSide(expression.brows)]} color={INK} width={5} />
        </Transform>
      )}
    </Transform>
  );
}

function Cheeks({ face }) {
  return (
    <Symmetric>
      <Oval
        x={face.cheekX}
        y={face.cheekY}
        rx={17}
        ry={11.5}
        fill="#FF8FAE"
        opacity={face.cheekOpacity}
      />
      {face.whiskerColor && (
        <StrokedPath
          d="M98 36Q116 30 134 31M98 49Q115 49 131 55"
          color={face.whiskerColor}
          width={3}
        />
      )}
    </Symmetric>
  );
}

/** Everything on the head that changes with `expression`, in head coordinates. */
export function Face({
  species,
  expression,
  gaze = expression.gaze ?? [0, 0],
  turn = 0,
  trunk = 'down',
}) {
  const { beak } = species;
  const trunkPoints = species.hasTrunk && getTrunkPoints(trunk, turn);
  // The mouth sits on the side that the trunk leaves uncovered.
  const isMouthMirrored = trunkPoints && trunkPoints[1][0] > trunkPoints[0][0];
  const face = { ...species.face, mouthX: species.face.mouthX * (isMouthMirrored ? -1 : 1) };
  const shape = MOUTH_SHAPES[expression.mouth];
  const Effect = FACE_EFFECTS[expression.effect];
  return (
    <g>
      <FacePlane turn={turn}>
        <Cheeks face={face} />
        <EyeAndBrow face={face} expression={expression} gaze={gaze} isLeft />
        <EyeAndBrow face={face} expression={expression} gaze={gaze} />
      </FacePlane>
      <FacePlane turn={turn} depth={35}>
        <g
          transform={`translate(${face.mouthX} ${face.mouthY}) scale(${face.mouthScale.join(' ')})`}
        >
          {beak ? <Beak shape={shape} beak={beak} /> : <Mouth shape={shape} face={face} />}
        </g>
        {species.nose}
      </FacePlane>
      {trunkPoints && <Trunk points={trunkPoints} color={species.colors.fur} />}
      <FacePlane turn={turn}>{Effect && <Effect face={face} />}</FacePlane>
    </g>
  );
}
