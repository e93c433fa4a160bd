import { lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';

/** `count` tufts, each 36 units high, inside `area` ([left, top, width, height]). */
export function Grass({ color = '#3DAF6B', count = 24, ...scatter }) {
  return (
    <Scatter count={count} maxRotation={8} {...scatter}>
      {(index) =>
        index % 3 === 2 ? (
          <StrokedPath d="M-6 0l-3-11M5 0l3-14" color={lightenColor(color, 0.4)} />
        ) : (
          <path
            d="M-12 0Q-13-14-23-25Q-9-21-5-9Q-7-25 1-38Q7-24 5-9Q11-22 24-26Q13-13 12 0Q0 3-12 0Z"
            fill={color}
          />
        )
      }
    </Scatter>
  );
}
