import { useId } from 'react';

/** Blurs `children`, for the out-of-focus background of a close-up. */
export function Blur({ radius = 5, children }) {
  const id = useId();
  return (
    <g>
      <filter id={id} colorInterpolationFilters="sRGB">
        <feGaussianBlur stdDeviation={radius} />
      </filter>
      <g filter={`url(#${id})`}>{children}</g>
    </g>
  );
}
