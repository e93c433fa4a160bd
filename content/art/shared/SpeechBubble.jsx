import { Transform } from './Transform.jsx';

/** An oval around `children`, 280 by 200 units. Its tail ends at `tail`, [x, y] from its center. */
export function SpeechBubble({ tail, color = '#FFFFFF', children, ...transform }) {
  const outline = (
    <>
      <ellipse rx="140" ry="100" />
      <path d={`M-70 0L${tail.join(' ')}L70 0Z`} />
    </>
  );
  return (
    <Transform {...transform}>
      <g transform="translate(5 8)" fill="#3A1C71" stroke="#3A1C71" strokeWidth="8" opacity="0.18">
        {outline}
      </g>
      <g fill={color} stroke={color} strokeWidth="8">
        {outline}
      </g>
      {children}
    </Transform>
  );
}
