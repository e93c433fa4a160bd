import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { addPoints, getHeading, rotatePoint } from '../geometry.js';
import { getHeadTransform } from '../skeleton.js';

const BRUSH_SCALE = 0.9;
const BRISTLE_DISTANCE = 144 * BRUSH_SCALE;
// Below and beside the center of the mouth, so that the upper teeth stay visible.
const MOUTH_TO_BRUSH_HEAD = [12, 24];

/** A held prop that runs from the right paw of `pose` to the teeth of `species`. */
export function FoamyToothbrush({ species, pose }) {
  const head = getHeadTransform(pose);
  const [x, y] = addPoints(
    [head.x - pose.rightHand.x, head.y - pose.rightHand.y],
    rotatePoint(addPoints(species.mouthCenter, MOUTH_TO_BRUSH_HEAD), head.rotation),
  );
  return (
    <Transform x={x} y={y} rotation={getHeading([0, 0], [x, y]) + 90}>
      <Toothbrush y={BRISTLE_DISTANCE} scale={BRUSH_SCALE} hasFoam />
    </Transform>
  );
}
