import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';
import { getForeshortening, getLimbPoints, getTorsoPoint } from '../skeleton.js';
import { FOOT_TYPES } from './footTypes.jsx';

const HIP_X = 35;
const HIP_Y = -68;
const ANKLE_HEIGHT = 18;
const PROFILE_BODY_TURN = 0.5;

function SolePads({ color }) {
  return (
    <g fill={color}>
      <Oval y={2} rx={13} ry={11} />
      <Oval y={-23} rx={5.5} />
      <Symmetric>
        <Oval x={13.5} y={-16} rx={5} />
      </Symmetric>
    </g>
  );
}

/** `side` is -1 for the left leg and 1 for the right. */
export function Leg({ species, pose, side }) {
  const foot = side < 0 ? pose.leftFoot : pose.rightFoot;
  const { path, toes, solePath, hasPads } = FOOT_TYPES[species.footType];
  const { colors } = species;
  const toeDirection = pose.bodyTurn >= PROFILE_BODY_TURN ? 1 : side;
  const ankleY = foot.y - ANKLE_HEIGHT;
  const hip = getTorsoPoint(pose, [side * HIP_X * getForeshortening(pose), HIP_Y]);
  const points = getLimbPoints(hip, [foot.x, ankleY], -toeDirection * foot.bend);
  return (
    <g>
      <Tube points={points} radii={species.legRadii} color={colors.leg} />
      <Transform x={foot.x} y={ankleY} rotation={foot.rotation} isMirrored={toeDirection < 0}>
        <ShadedPath
          d={foot.isSoleVisible ? solePath : path}
          fill={colors.foot}
          lightOffset={[-3 * toeDirection, -5]}
        >
          {foot.isSoleVisible ? hasPads && <SolePads color={colors.pad} /> : toes}
        </ShadedPath>
      </Transform>
    </g>
  );
}
