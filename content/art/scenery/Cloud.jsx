import { mixColors } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINES = [
  'M-112 40C-160 40-160-20-112-20C-112-58-68-70-46-48C-32-104 58-102 64-38C92-54 122-34 118-8C160-8 160 40 118 40Q0 48-112 40Z',
  'M-160 30C-196 30-190-6-154-4C-146-36-108-40-88-24C-76-76 0-78 14-34C38-58 88-46 90-12C112-24 142-16 146 4C186 0 190 30 156 30Q0 38-160 30Z',
  'M-74 34C-116 34-114-22-70-18C-66-70 10-76 24-30C52-44 80-26 76-4C112-2 108 34 76 34Q0 40-74 34Z',
];

/** Centered on the origin. `variant` 0 is 300 units wide, 1 is 370 and 2 is 210. */
export function Cloud({ color = '#FFFFFF', variant = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={OUTLINES[variant]} fill={color} shadeOpacity={0.03}>
        <path
          d="M-200 10Q-130 36-92 12Q-52 36-14 12Q34 38 70 10Q120 32 200 6V60H-200Z"
          fill={mixColors(color, '#8C9BEA', 0.2)}
        />
      </ShadedPath>
    </Transform>
  );
}
