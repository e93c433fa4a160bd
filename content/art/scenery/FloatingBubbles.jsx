import { Gloss } from '../shared/Gloss.jsx';
import { Scatter } from '../shared/Scatter.jsx';

/** Translucent bubbles inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function FloatingBubbles({ color = '#FFFFFF', count = 10, ...scatter }) {
  return (
    <Scatter count={count} scaleRange={[0.35, 1.1]} {...scatter}>
      <circle
        r={26}
        fill={color}
        fillOpacity={0.25}
        stroke={color}
        strokeWidth={3.5}
        strokeOpacity={0.8}
      />
      <Gloss d="M-16-4Q-14-14-4-16" width={5} opacity={0.9} />
    </Scatter>
  );
}
