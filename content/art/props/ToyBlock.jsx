import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { Transform } from '../shared/Transform.jsx';

const SYMBOL_PATHS = {
  star: 'M0-38L11-12L38-10L17 8L24 34L0 20L-24 34L-17 8L-38-10L-11-12Z',
  heart: 'M0 32C-62-6-24-52 0-18C24-52 62-6 0 32Z',
  triangle: 'M0-30L32 26H-32Z',
  circle: 'M-30 0A30 30 0 1 0 30 0A30 30 0 1 0-30 0Z',
};

/** A 160-unit cube; the center of its top is at (14, -174). `symbol` is a key of SYMBOL_PATHS. */
export function ToyBlock({ color, symbol = 'star', ...transform }) {
  const topColor = lightenColor(color, 0.42);
  const sideColor = darkenColor(color, 0.22);
  return (
    <Transform {...transform}>
      <g strokeWidth={10}>
        <path d="M75-155L103-183V-33L75-5Z" fill={sideColor} stroke={sideColor} />
        <path d="M-75-155L-47-183H103L75-155Z" fill={topColor} stroke={topColor} />
      </g>
      <rect x={-80} y={-160} width={160} height={160} rx={9} fill={color} />
      <rect x={-62} y={-142} width={124} height={124} rx={18} fill="#FFF9EE" />
      <Transform y={-80}>
        <path d={SYMBOL_PATHS[symbol]} fill={color} stroke={color} strokeWidth={12} />
      </Transform>
    </Transform>
  );
}
