import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin, with radius 104. */
export function Snowflake({ color = '#6CC6FA', expression, ...transform }) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={6}>
        <StrokedPath d="M0 0V-97M-21-82L0-62L21-82" color={color} width={15} />
        <Gloss d="M0-52V-94" width={4} />
      </RadialRepeat>
      <path d="M0-46L40-23V23L0 46L-40 23V-23Z" fill={COLORS.ice} stroke={color} strokeWidth="8" />
      <PropFace expression={expression} y={-4} scale={0.88} />
    </Transform>
  );
}
