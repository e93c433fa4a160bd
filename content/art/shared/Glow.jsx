import { useId } from 'react';

/** A radial light that fades from `opacity` at its center to transparent at its edge. */
export function Glow({ x = 0, y = 0, radius, radiusY = radius, color = '#FFD966', opacity = 0.6 }) {
  const id = useId();
  return (
    <g>
      <radialGradient id={id}>
        <stop offset="0" stopColor={color} stopOpacity={opacity} />
        <stop offset="0.45" stopColor={color} stopOpacity={opacity * 0.4} />
        <stop offset="1" stopColor={color} stopOpacity="0" />
      </radialGradient>
      <ellipse cx={x} cy={y} rx={radius} ry={radiusY} fill={`url(#${id})`} />
    </g>
  );
}
