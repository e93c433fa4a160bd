import { darkenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Leaf } from './Leaf.jsx';

const DEFAULT_COLORS = ['#FF8A3D', '#FFC933', '#E8503F'];

function MapleLeaf({ color }) {
  return (
    <g>
      <path
        d="M0 16Q-20 20-30 4L-20 0L-28-20L-11-14L0-36L11-14L28-20L20 0L30 4Q20 20 0 16Z"
        fill={color}
        stroke={color}
        strokeWidth={5}
      />
      <StrokedPath d="M0 30V-18M0 10L-15-6M0 10L15-6" color={darkenColor(color, 0.22)} width={3} />
    </g>
  );
}

/** Tumbling leaves inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function FallingLeaves({
  area = [0, 0, 1200, 800],
  count = 16,
  colors = DEFAULT_COLORS,
  ...scatter
}) {
  return (
    <Scatter area={area} count={count} scaleRange={[0.5, 0.85]} maxRotation={180} {...scatter}>
      {(index) => {
        const color = colors[index % colors.length];
        return index % 2 ? <Leaf color={color} /> : <MapleLeaf color={color} />;
      }}
    </Scatter>
  );
}
