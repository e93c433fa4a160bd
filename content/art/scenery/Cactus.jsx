import { SmallBlossom } from '../props/SmallBlossom.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

/** A flowering saguaro. Origin at its base; 210 units wide and 320 high. */
export function Cactus({ color = '#2FAE7A', ...transform }) {
  const limbPath = 'M0-100H-44Q-82-100-82-140V-200M0-146H46Q82-146 82-184V-236';
  return (
    <Transform {...transform}>
      <CastShadow radius={70} />
      <StrokedPath d={limbPath} color={darkenColor(color, 0.1)} width={46} />
      <ShadedPath
        d="M-34 0V-270C-34-318 34-318 34-270V0Q0 10-34 0Z"
        fill={color}
        lightOffset={[-14, 0]}
      />
      <StrokedPath
        d="M-14-20V-272M10-34V-272M-86-142V-202M80-186V-238"
        color={lightenColor(color, 0.45)}
        strokeDasharray="14 16"
      />
      <SmallBlossom x={84} y={-260} />
      <SmallBlossom x={-14} y={-304} scale={0.8} />
    </Transform>
  );
}
