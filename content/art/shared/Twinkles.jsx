import { COLORS } from './propColors.js';

const SCALES = [1, 0.66, 0.82];

/** Plump sparkles of alternating sizes, up to 34 units wide, at `points` ("x,y x,y"). */
export function Twinkles({ points, color = COLORS.gold, scale = 1 }) {
  return points
    .split(' ')
    .map((point, index) => (
      <path
        key={point}
        d="M0-16Q3-3 15 0Q3 3 0 16Q-3 3-15 0Q-3-3 0-16Z"
        transform={`translate(${point}) scale(${scale * SCALES[index % SCALES.length]})`}
        fill={color}
        stroke={color}
        strokeWidth="4"
      />
    ));
}
