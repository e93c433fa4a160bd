import { BUGS_PER_QUADRANT, QUADRANT_IDS } from '../../../../domain/quadrants';

export const MOUTH_WIDTH = 240;
export const MOUTH_HEIGHT = 216;
export const CENTER = { x: MOUTH_WIDTH / 2, y: MOUTH_HEIGHT / 2 };
const ARCH_RADIUS = { x: 88, y: 77 };

// The five primary teeth of a quadrant, from the back molar to the central incisor. `angle` is in
// degrees from the corner of the mouth; `bugOffset` names the bug whose removal cleans the tooth.
const QUADRANT_TEETH = [
  { angle: 15, width: 23, height: 27, bugOffset: 0 },
  { angle: 32.5, width: 23, height: 27, bugOffset: 0 },
  { angle: 49, width: 21, height: 27, bugOffset: 1 },
  { angle: 64.5, width: 22, height: 29, bugOffset: 2 },
  { angle: 81.3, width: 25, height: 32, bugOffset: 2 },
];
const BUG_ANGLES = [17, 47, 76];

// The diagram is a mirror image, so the child's left is the screen's left.
function getDirection(quadrantId) {
  return { x: quadrantId.endsWith('left') ? -1 : 1, y: quadrantId.startsWith('upper') ? -1 : 1 };
}

/** `rotation` is the clockwise angle, in degrees, from "up" to the direction out of the mouth. */
function getArchPoint(quadrantId, angle) {
  const direction = getDirection(quadrantId);
  const unitX = direction.x * Math.cos((angle * Math.PI) / 180);
  const unitY = direction.y * Math.sin((angle * Math.PI) / 180);
  return {
    x: CENTER.x + ARCH_RADIUS.x * unitX,
    y: CENTER.y + ARCH_RADIUS.y * unitY,
    rotation: (Math.atan2(unitX / ARCH_RADIUS.x, -unitY / ARCH_RADIUS.y) * 180) / Math.PI,
  };
}

export const TEETH = QUADRANT_IDS.flatMap((quadrantId, quadrantIndex) =>
  QUADRANT_TEETH.map(({ angle, width, height, bugOffset }) => ({
    ...getArchPoint(quadrantId, angle),
    width,
    height,
    bugIndex: quadrantIndex * BUGS_PER_QUADRANT + bugOffset,
  })),
);

/** In brushing order. */
export const BUG_POINTS = QUADRANT_IDS.flatMap((quadrantId) =>
  BUG_ANGLES.map((angle) => getArchPoint(quadrantId, angle)),
);

export function getQuadrantArcPath(quadrantIndex) {
  const quadrantId = QUADRANT_IDS[quadrantIndex];
  const start = getArchPoint(quadrantId, QUADRANT_TEETH[0].angle);
  const end = getArchPoint(quadrantId, QUADRANT_TEETH.at(-1).angle);
  const direction = getDirection(quadrantId);
  const sweepFlag = direction.x === direction.y ? 1 : 0;
  return `M${start.x} ${start.y} A${ARCH_RADIUS.x} ${ARCH_RADIUS.y} 0 0 ${sweepFlag} ${end.x} ${end.y}`;
}

/** Returns the style of a square view of `size` diagram units, centered on `point`. */
export function getSquareStyle(point, size, scale) {
  return {
    position: 'absolute',
    left: (point.x - size / 2) * scale,
    top: (point.y - size / 2) * scale,
    width: size * scale,
    height: size * scale,
  };
}
