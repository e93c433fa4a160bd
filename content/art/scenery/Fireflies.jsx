import { Glow } from '../shared/Glow.jsx';
import { lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';

/** Points of light inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function Fireflies({ color = '#FFE870', count = 14, ...scatter }) {
  return (
    <Scatter count={count} scaleRange={[0.5, 1.2]} maxRotation={50} {...scatter}>
      <Glow radius={44} color={color} opacity={0.7} />
      <path d="M0-6C-22-22-24 2 0-6C22-22 24 2 0-6Z" fill="#FFFFFF" fillOpacity={0.7} />
      <ellipse rx={6} ry={8} fill={lightenColor(color, 0.6)} />
    </Scatter>
  );
}
