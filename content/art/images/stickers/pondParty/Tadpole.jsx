import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';

export function Tadpole() {
  return (
    <g>
      <ShadedPath
        d="M0-40C-40-50-50-10-74-22C-90-30-92-54-112-62C-130-10-96 50-46 44Q-20 40 6 36Z"
        fill={COLORS.lime}
        lightOffset={[0, -7]}
      />
      <path d="M0-24C-40-20-70 34-108-38C-90 36-40 24 0 22Z" fill={COLORS.green} />
      <ShadedOval x={40} y={-16} rx={68} ry={60} fill={COLORS.green}>
        <ellipse cx="8" cy="58" rx="54" ry="30" fill="#DDF7A8" />
        <PolkaDots points="-34,-34 -16,-46 -46,-14" radius={6} color={COLORS.pine} opacity={0.5} />
      </ShadedOval>
      <PropFace expression="grin" x={48} y={-24} scale={1.25} rotation={-6} />
      <SoapBubble x={-38} y={-80} scale={0.3} />
      <SoapBubble x={-6} y={-106} scale={0.2} />
    </g>
  );
}
