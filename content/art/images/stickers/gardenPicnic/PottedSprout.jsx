import { Sprout } from '../../../props/Sprout.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';

export function PottedSprout() {
  return (
    <g>
      <ellipse cy="-98" rx="50" ry="15" fill={COLORS.bark} />
      <Sprout y={-96} scale={1.1} />
      <ShadedPath d="M-58-80H58L48-14Q46 0 32 0H-32Q-46 0-48-14Z" fill="#FF9B66" />
      <ShadedBox y={-86} width={136} height={28} radius={11} fill="#F27D4D" />
      <PropFace expression="happy" y={-44} scale={1.1} cheekColor={COLORS.pink} />
    </g>
  );
}
