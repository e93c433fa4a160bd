const DEGREES_PER_RADIAN = 180 / Math.PI;

export function rotatePoint([x, y], degrees) {
  const cosine = Math.cos(degrees / DEGREES_PER_RADIAN);
  const sine = Math.sin(degrees / DEGREES_PER_RADIAN);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function addPoints([x1, y1], [x2, y2]) {
  return [x1 + x2, y1 + y2];
}

/** Returns the direction from the first point to the second, in degrees clockwise from +x. */
export function getHeading([x1, y1], [x2, y2]) {
  return Math.atan2(y2 - y1, x2 - x1) * DEGREES_PER_RADIAN;
}

export function formatPoint([x, y]) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Evaluates the Lagrange polynomial through `values`, which are evenly spaced over t = 0..1. */
export function interpolateValues(values, t) {
  const position = t * (values.length - 1);
  const getWeight = (index) =>
    values.reduce(
      (weight, _, other) =>
        other === index ? weight : (weight * (position - other)) / (index - other),
      1,
    );
  return values.reduce((sum, value, index) => sum + value * getWeight(index), 0);
}

/** Returns the position and heading at `t` (0..1) of the smooth curve through `points`. */
export function sampleCurve(points, t) {
  const axes = [points.map(([x]) => x), points.map(([, y]) => y)];
  const getPoint = (parameter) => axes.map((values) => interpolateValues(values, parameter));
  return { point: getPoint(t), heading: getHeading(getPoint(t - 0.001), getPoint(t + 0.001)) };
}

/**
 * Closes `halfPath` with its mirror image. `halfPath` starts and ends at x = 0 and has only the
 * absolute commands M, L, Q and C.
 */
export function mirrorPath(halfPath) {
  const segments = halfPath.match(/[MLQC][^MLQC]+/g).map((segment) => ({
    command: segment[0],
    points: [...segment.matchAll(/(-?[\d.]+) ?(-?[\d.]+)/g)].map(([, x, y]) => `${-x} ${y}`),
  }));
  const reversedSegments = segments.slice(1).map(({ command, points }, index) => {
    const controlPoints = points.slice(0, -1).reverse();
    return `${command}${[...controlPoints, segments[index].points.at(-1)].join(' ')}`;
  });
  return `${halfPath}${reversedSegments.reverse().join('')}Z`;
}

export function createEllipsePath(x, y, radiusX, radiusY = radiusX) {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/**
 * Returns an ellipse around the origin with `lobeCount` lobes, the first pointing up. `roundness`
 * runs from 0 (spikes) to 1 (scallops).
 */
export function createLobedPath({ radiusX, radiusY = radiusX, lobeCount, lobeHeight, roundness }) {
  const getPoint = (lobePosition, height) => {
    const [x, y] = rotatePoint([0, -1], (lobePosition * 360) / lobeCount);
    return formatPoint([x * (radiusX + height), y * (radiusY + height)]);
  };
  // A cubic curve reaches three quarters of the height of its control points.
  const controlHeight = lobeHeight / 0.75;
  const lobes = Array.from({ length: lobeCount }, (_, index) => {
    const controlPoints = [-0.5, 0.5].map((side) =>
      getPoint(index + side * roundness, controlHeight),
    );
    return `C${controlPoints.join(' ')} ${getPoint(index + 0.5, 0)}`;
  });
  return `M${getPoint(-0.5, 0)}${lobes.join('')}Z`;
}
