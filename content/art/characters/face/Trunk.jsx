import { darkenColor } from '../../shared/mixColors.js';
import { Transform } from '../../shared/Transform.jsx';
import { sampleCurve } from '../geometry.js';
import { getEntry } from '../getEntry.js';
import { LIGHT_PINK } from '../palette.js';
import { Crease } from '../parts/Crease.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';

const ROOT_Y = 16;
const ROOT_DEPTH = 32;
const WRINKLE_POSITIONS = [0.08, 0.17, 0.26];
// A named trunk points to the side that the head faces, or to `frontalSide` without a turn.
const TRUNK_SHAPES = {
  down: {
    frontalSide: -1,
    waypoints: [
      [15, 70],
      [62, 108],
      [116, 90],
    ],
  },
  raised: {
    frontalSide: 1,
    waypoints: [
      [56, 54],
      [132, 24],
      [164, -84],
    ],
  },
};

function getCurveTransform(points, t) {
  const { point, heading } = sampleCurve(points, t);
  return { x: point[0], y: point[1], rotation: heading };
}

function getNamedWaypoints(name, turn, rootX) {
  const { frontalSide, waypoints } = getEntry(TRUNK_SHAPES, name, 'trunk');
  const side = Math.sign(turn) || frontalSide;
  return waypoints.map(([x, y]) => [rootX + side * x, y]);
}

/** `trunk` is a name, or the points in head coordinates that the trunk passes after its root. */
export function getTrunkPoints(trunk, turn) {
  const rootX = turn * ROOT_DEPTH;
  return [
    [rootX, ROOT_Y],
    ...(Array.isArray(trunk) ? trunk : getNamedWaypoints(trunk, turn, rootX)),
  ];
}

export function Trunk({ points, color }) {
  return (
    <g>
      <Tube points={points} radii={[24, 25, 20, 21]} color={darkenColor(color, 0.14)} />
      <Tube points={points} radii={[27, 22, 17, 18]} color={color} />
      {WRINKLE_POSITIONS.map((t) => (
        <Transform key={t} {...getCurveTransform(points, t)}>
          <Crease d="M0-11Q5 0 0 11" />
        </Transform>
      ))}
      <Transform {...getCurveTransform(points, 1)}>
        <Oval x={8} rx={6} ry={11} fill={LIGHT_PINK} />
      </Transform>
    </g>
  );
}
