import { createRandom } from '../shared/createRandom.js';

/** Returns an open Catmull-Rom curve through `yValues`, evenly spaced from x = 0 to `width`. */
export function buildRidgePath(yValues, width) {
  const step = width / (yValues.length - 1);
  const getTangent = (index) =>
    ((yValues[index + 1] ?? yValues[index]) - (yValues[index - 1] ?? yValues[index])) / 6;
  const segments = yValues.slice(1).map((endY, index) => {
    const endX = (index + 1) * step;
    const firstControl = `${endX - (step * 2) / 3} ${yValues[index] + getTangent(index)}`;
    return `C${firstControl} ${endX - step / 3} ${endY - getTangent(index + 1)} ${endX} ${endY}`;
  });
  return `M0 ${yValues[0]}${segments.join('')}`;
}

/** Returns a closed outline of `lobeCount` uneven lobes around an ellipse centered on the origin. */
export function buildScallopPath({ radiusX, radiusY, lobeCount, seed }) {
  const random = createRandom(seed);
  const points = Array.from({ length: lobeCount }, (_, index) => {
    const angle = ((index + random() * 0.5) / lobeCount) * 2 * Math.PI;
    const radiusFactor = 0.86 + random() * 0.1;
    return [Math.cos(angle) * radiusX * radiusFactor, Math.sin(angle) * radiusY * radiusFactor];
  });
  const arcs = points.map(([x, y], index) => {
    const [previousX, previousY] = points.at(index - 1);
    const radius = Math.hypot(x - previousX, y - previousY) * 0.58;
    return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  });
  return `M${points.at(-1).join(' ')}${arcs.join('')}Z`;
}
