import { Gloss } from '../shared/Gloss.jsx';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 60 units wide. */
export function Blueberry({ color = '#5B72EE', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval y={-28} rx={30} ry={28} fill={color} shadeOpacity={0.24} />
      <RadialRepeat count={5} x={7} y={-40}>
        <StrokedPath d="M0 0V-6" color="#33339A" width={5.5} />
      </RadialRepeat>
      <Gloss d="M-21-29Q-20-40-12-45" width={4.5} opacity={0.5} />
    </Transform>
  );
}
