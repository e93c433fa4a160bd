import { WaveBand } from '../../../props/WaveBand.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

function Cattail({ expression, color, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-208" color={COLORS.pine} width={8} />
      <ShadedBox y={-146} width={54} height={94} radius={27} fill={color} />
      <Gloss d="M-15-168Q-14-178-6-181" width={5} opacity={0.4} />
      <PropFace expression={expression} y={-148} scale={0.64} />
    </Transform>
  );
}

export function CattailTrio() {
  return (
    <g>
      <Symmetric>
        <path d="M30 0Q50-70 110-84Q74-50 60 0Z" fill={COLORS.green} />
        <path d="M4 0Q6-60 30-104Q32-50 26 0Z" fill={COLORS.lime} />
      </Symmetric>
      <Cattail x={-26} rotation={-17} scale={0.86} color="#D08F55" expression="joy" />
      <Cattail x={26} rotation={18} scale={0.82} color="#D08F55" expression="asleep" />
      <Cattail color="#C27A48" expression="grin" />
      <WaveBand scale={0.85} />
    </g>
  );
}
