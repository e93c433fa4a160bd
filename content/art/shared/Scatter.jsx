import { createRandom } from './createRandom.js';
import { Transform } from './Transform.jsx';

const CANDIDATE_COUNT = 6;

function getClearance(point, points) {
  return Math.min(...points.map((other) => Math.hypot(other.x - point.x, other.y - point.y)));
}

/** Best-candidate sampling: an irregular distribution without clusters, sorted back to front. */
function samplePoints([left, top, width, height], count, random) {
  const points = [];
  while (points.length < count) {
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => ({
      x: left + random() * width,
      y: top + random() * height,
    }));
    points.push(
      candidates.reduce((best, point) =>
        getClearance(point, points) > getClearance(best, points) ? point : best,
      ),
    );
  }
  return points.sort((first, second) => first.y - second.y);
}

/**
 * Repeats `children` (an element, or a function of the index) at `count` seeded positions inside
 * `area`, which is [left, top, width, height].
 */
export function Scatter({
  area,
  count,
  seed = 1,
  scaleRange = [0.7, 1.1],
  maxRotation = 0,
  opacity,
  children,
}) {
  const random = createRandom(seed);
  const [minScale, maxScale] = scaleRange;
  return (
    <g opacity={opacity}>
      {samplePoints(area, count, random).map((point, index) => (
        <Transform
          key={index}
          {...point}
          scale={minScale + random() * (maxScale - minScale)}
          rotation={(random() * 2 - 1) * maxRotation}
        >
          {typeof children === 'function' ? children(index) : children}
        </Transform>
      ))}
    </g>
  );
}
