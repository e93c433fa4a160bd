import { useId } from 'react';

/** Blends `children` toward `color` by `amount` (0 to 1): distance haze, dusk or a silhouette. */
export function Tint({ color, amount = 0.35, children }) {
  const id = useId();
  return (
    <g>
      <filter id={id} colorInterpolationFilters="sRGB">
        <feFlood floodColor={color} floodOpacity={amount} />
        <feComposite in2="SourceGraphic" operator="atop" />
      </filter>
      <g filter={`url(#${id})`}>{children}</g>
    </g>
  );
}
