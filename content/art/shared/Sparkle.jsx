import { Transform } from './Transform.jsx';

/** A four-pointed sparkle centered on the origin, 24 units wide at scale 1. */
export function Sparkle({ color = '#FFFFFF', ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z" fill={color} />
    </Transform>
  );
}
