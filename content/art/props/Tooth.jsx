import { Gloss } from '../shared/Gloss.jsx';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINE =
  'M0-158C30-180 80-172 80-118C80-90 68-76 64-50C60-22 52 0 36 0C16 0 22-46 0-46C-22-46-16 0-36 0C-52 0-60-22-64-50C-68-76-80-90-80-118C-80-172-30-180 0-158Z';

/** A molar, 160 units wide and 170 tall. `edgeColor` separates it from a white background. */
export function Tooth({ color = '#FBFDFF', edgeColor, expression, ...transform }) {
  return (
    <Transform {...transform}>
      {edgeColor && <StrokedPath d={OUTLINE} color={edgeColor} width={10} />}
      <ShadedPath d={OUTLINE} fill={color} lightOffset={[-10, -7]} shadeOpacity={0.12} />
      <StrokedPath d="M-18-150Q0-140 18-150" color="#C5DDF5" width={5} />
      <Gloss d="M-64-122Q-63-146-44-152" width={8} opacity={0.9} />
      <PropFace expression={expression} y={-106} scale={1.35} />
    </Transform>
  );
}
