import { useId } from 'react';

/** Shades a 1200x900 picture with `color`, from clear near (x, y) to `opacity` at `radius`. */
export function Vignette({ x = 600, y = 450, radius = 820, color = '#2B1650', opacity = 0.5 }) {
  const id = useId();
  return (
    <g>
      <radialGradient id={id} gradientUnits="userSpaceOnUse" cx={x} cy={y} r={radius}>
        <stop offset="0.4" stopColor={color} stopOpacity="0" />
        <stop offset="1" stopColor={color} stopOpacity={opacity} />
      </radialGradient>
      <rect width="1200" height="900" fill={`url(#${id})`} />
    </g>
  );
}
