import { RadialRepeat } from '../shared/RadialRepeat.jsx';

/** Translucent wedges that radiate from the origin. */
export function Sunburst({ color = '#FFFFFF', opacity = 0.16, ...transform }) {
  return (
    <RadialRepeat count={14} opacity={opacity} {...transform}>
      <path d="M0 0L-120-1100H120Z" fill={color} />
    </RadialRepeat>
  );
}
