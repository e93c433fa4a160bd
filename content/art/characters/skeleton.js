import { addPoints, getHeading, rotatePoint } from './geometry.js';

const PELVIS_Y = -70;
const NECK_Y = -172;
const NECK_TO_HEAD = [0, -90];

/** Maps a point of the upright torso to character coordinates, applying lean and offset. */
export function getTorsoPoint(pose, [x, y]) {
  const pelvis = addPoints([0, PELVIS_Y], pose.offset);
  return addPoints(pelvis, rotatePoint([x, y - PELVIS_Y], pose.lean));
}

/** Returns the factor by which `bodyTurn` narrows the shoulders and hips. */
export function getForeshortening(pose) {
  return 1 - Math.abs(pose.bodyTurn) * 0.3;
}

export function getTorsoTransform(pose) {
  const [x, y] = getTorsoPoint(pose, [0, 0]);
  return { x, y, rotation: pose.lean };
}

/** Returns the Transform props of head coordinates, whose origin is the center of the head. */
export function getHeadTransform(pose) {
  const rotation = pose.lean + pose.headTilt;
  const [x, y] = addPoints(getTorsoPoint(pose, [0, NECK_Y]), rotatePoint(NECK_TO_HEAD, rotation));
  return { x, y, rotation };
}

/** Returns the start, joint and end of a limb. `bend` moves the joint clockwise off the line. */
export function getLimbPoints(start, end, bend) {
  const midpoint = addPoints(start, end).map((value) => value / 2);
  return [start, addPoints(midpoint, rotatePoint([0, bend], getHeading(start, end))), end];
}
