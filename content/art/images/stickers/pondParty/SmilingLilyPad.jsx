import { WaterLily } from '../../../props/WaterLily.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';

export function SmilingLilyPad() {
  return (
    <g>
      <ellipse cy="12" rx="116" ry="66" fill={COLORS.sky} />
      <ShadedPath d="M44-4L100-18C80-78-102-76-102 0C-102 70 70 78 98 22Z" fill={COLORS.green}>
        <Gloss d="M-54-8L-84-14M-58 26L-76 32M40 32L54 42M40-28L58-38" width={5} opacity={0.35} />
      </ShadedPath>
      <WaterLily x={-10} y={-32} scale={1.15} rotation={-5} />
      <PropFace expression="happy" x={-10} y={10} scale={1.25} />
    </g>
  );
}
