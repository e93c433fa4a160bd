import { Scatter } from '../shared/Scatter.jsx';

/** A flock of wing marks inside `area` ([left, top, width, height]). */
export function DistantBirds({ color = '#FFFFFF', count = 3, ...scatter }) {
  return (
    <Scatter count={count} maxRotation={16} {...scatter}>
      <path
        d="M-32-4Q-14-20 0-2Q14-20 32-4Q14-10 0 6Q-14-10-32-4Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
      />
    </Scatter>
  );
}
