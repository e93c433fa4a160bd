import { useId } from 'react';

/** A path filled from top to bottom with evenly spaced `colors`. */
export function GradientPath({ colors, ...attributes }) {
  const id = useId();
  return (
    <g>
      <linearGradient id={id} x2="0" y2="1">
        {colors.map((color, index) => (
          <stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </linearGradient>
      <path fill={`url(#${id})`} {...attributes} />
    </g>
  );
}
