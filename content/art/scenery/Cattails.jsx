import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const STALKS = [
  { x: -14, rotation: -9, scale: 0.84 },
  { x: 0, rotation: 1, scale: 1 },
  { x: 14, rotation: 12, scale: 0.74 },
];

/** Origin at bottom center; 190 units wide and 290 high. */
export function Cattails({ color = '#2FA56E', headColor = '#9A5B38', ...transform }) {
  return (
    <Transform {...transform}>
      <path
        d="M-26 0Q-36-120-92-190Q-20-140-6 0ZM8 0Q16-150 52-236Q36-120 28 0Z"
        fill={darkenColor(color)}
      />
      {STALKS.map((stalk) => (
        <Transform key={stalk.x} {...stalk}>
          <StrokedPath d="M0 0Q-5-140 0-290" color={color} width={6} />
          <StrokedPath d="M-2-204L-1-258" color={headColor} width={26} />
          <StrokedPath d="M-7-228V-256" color={lightenColor(headColor, 0.3)} width={5} />
        </Transform>
      ))}
      <path
        d="M-34 2Q-50-70-98-104Q-30-84-12 2ZM-12 2Q-14-100-36-164Q8-100 10 2ZM12 2Q34-100 98-140Q48-80 36 2Z"
        fill={lightenColor(color, 0.12)}
      />
    </Transform>
  );
}
