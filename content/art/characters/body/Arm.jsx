import { Transform } from '../../shared/Transform.jsx';
import { sampleCurve } from '../geometry.js';
import { Tube } from '../parts/Tube.jsx';
import { getForeshortening, getLimbPoints, getTorsoPoint } from '../skeleton.js';
import { ARM_TYPES } from './armTypes.jsx';

const SHOULDER_X = 48;
const SHOULDER_Y = -149;
const PAW_LENGTH = 16;

/** `side` is -1 for the left arm and 1 for the right. Children are held under the paw. */
export function Arm({ species, pose, side, children }) {
  const hand = side < 0 ? pose.leftHand : pose.rightHand;
  const { radii, Feathers, Digits, Palm } = ARM_TYPES[species.armType];
  const { colors } = species;
  const shoulder = getTorsoPoint(pose, [side * SHOULDER_X * getForeshortening(pose), SHOULDER_Y]);
  const points = getLimbPoints(shoulder, [hand.x, hand.y], side * hand.bend);
  const length = Math.hypot(hand.x - shoulder[0], hand.y - shoulder[1], hand.bend * 3);
  const pawBand = { from: Math.max(0.5, 1 - PAW_LENGTH / length), to: 1, color: colors.paw };
  const handTransform = {
    x: hand.x,
    y: hand.y,
    rotation: sampleCurve(points, 1).heading + 90,
    isMirrored: side < 0,
  };
  return (
    <g>
      <Transform x={hand.x} y={hand.y}>
        {children}
      </Transform>
      <Transform {...handTransform}>
        {Digits && <Digits colors={colors} gesture={hand.gesture} />}
      </Transform>
      {Feathers && <Feathers points={points} side={side} color={colors.feathers} />}
      <Tube points={points} radii={radii} color={colors.arm} bands={[pawBand]} />
      <Transform {...handTransform}>
        {Palm && <Palm colors={colors} gesture={hand.gesture} />}
      </Transform>
    </g>
  );
}
