import { lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';

const SILHOUETTES = [
  'M0-150Q12-120 28-102L17-100Q28-74 44-60L30-57Q42-30 58-16V40H-58V-16Q-42-30-30-57L-44-60Q-28-74-17-100L-28-102Q-12-120 0-150Z',
  'M-54 40V-6C-76-22-66-60-42-62C-46-104 10-122 30-84C62-86 70-50 56-34Q76-14 54 4V40Z',
  'M-30 40C-46-30-32-128 0-132C32-128 46-30 30 40Z',
];

/** Two rows of tree silhouettes standing on `y`. Draw the next ground layer over their bases. */
export function TreeLine({ y, color = '#7CCDB4', left = 0, width = 1200, scale = 1, seed = 1 }) {
  const count = Math.round(width / (62 * scale));
  return [lightenColor(color, 0.16), color].map((fill, rowIndex) => (
    <Scatter
      key={rowIndex}
      area={[left, y + (rowIndex - 1) * 24 * scale, width, 12]}
      count={count}
      seed={seed + rowIndex}
      scaleRange={[0.6 * scale, 1.1 * scale]}
    >
      {(index) => <path d={SILHOUETTES[index % 3]} fill={fill} stroke={fill} strokeWidth={6} />}
    </Scatter>
  ));
}
