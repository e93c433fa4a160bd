import { RAINBOW_COLORS } from '../shared/propColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';

/** Paper confetti inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function Confetti({ colors = RAINBOW_COLORS, count = 24, ...scatter }) {
  return (
    <Scatter count={count} maxRotation={90} {...scatter}>
      {(index) => (
        <StrokedPath
          d={index % 5 ? 'M-6 0H6' : 'M-16 0Q-8-12 0 0T16 0'}
          color={colors[index % colors.length]}
          width={7}
        />
      )}
    </Scatter>
  );
}
