import { useId } from 'react';

const SHADE_COLOR = '#3A1C71';

/**
 * A filled path with two-tone shading: the part that a copy shifted by `lightOffset` leaves
 * uncovered is darkened. Children are markings, clipped to the path and shaded with it.
 */
export function ShadedPath({ d, fill, lightOffset = [-10, -10], shadeOpacity = 0.14, children }) {
  const id = useId();
  return (
    <g>
      <clipPath id={`${id}-clip`}>
        <path d={d} />
      </clipPath>
      <mask id={`${id}-shade`}>
        <path d={d} fill="white" />
        <path d={d} fill="black" transform={`translate(${lightOffset.join(' ')})`} />
      </mask>
      <path d={d} fill={fill} />
      {children && <g clipPath={`url(#${id}-clip)`}>{children}</g>}
      <path d={d} fill={SHADE_COLOR} fillOpacity={shadeOpacity} mask={`url(#${id}-shade)`} />
    </g>
  );
}
