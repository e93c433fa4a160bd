import { getEntry } from '../getEntry.js';
import { MOVING_POSES } from './movingPoses.js';
import { RESTING_POSES } from './restingPoses.js';
import { STANDING_POSES } from './standingPoses.js';

const POSES = { ...STANDING_POSES, ...MOVING_POSES, ...RESTING_POSES };
const DEFAULT_HAND = { bend: 0, layer: 'middle' };
const DEFAULT_FOOT = { bend: 0, rotation: 0, layer: 'back' };
const DEFAULT_POSE = {
  offset: [0, 0],
  lean: 0,
  bodyTurn: 0,
  headTilt: 0,
  headTurn: 0,
  tailRotation: 0,
  shadowRadius: 104,
  leftHand: { x: -101, y: -96, bend: -8 },
  rightHand: { x: 101, y: -96, bend: -8 },
  leftFoot: { x: -38, y: 0 },
  rightFoot: { x: 38, y: 0 },
};

/** Returns complete pose data for a pose name, or for `{ base, ...overrides }`. */
export function resolvePose(pose) {
  const { base = 'stand', ...overrides } = typeof pose === 'string' ? { base: pose } : pose;
  const basePose = { ...DEFAULT_POSE, ...getEntry(POSES, base, 'pose') };
  const mergeLimb = (name, defaults) => ({ ...defaults, ...basePose[name], ...overrides[name] });
  return {
    ...basePose,
    ...overrides,
    leftHand: mergeLimb('leftHand', DEFAULT_HAND),
    rightHand: mergeLimb('rightHand', DEFAULT_HAND),
    leftFoot: mergeLimb('leftFoot', DEFAULT_FOOT),
    rightFoot: mergeLimb('rightFoot', DEFAULT_FOOT),
  };
}
