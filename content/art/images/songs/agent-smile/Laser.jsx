import { Glow } from '../../../shared/Glow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const BEAM = 'M0 0V-1400';

/** An emitter at the origin whose beam points up. */
export function Laser(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d={BEAM} color="#FF2450" width={34} opacity={0.2} />
      <StrokedPath d={BEAM} color="#FF2450" width={12} />
      <StrokedPath d={BEAM} color="#FFD6DE" width={3} />
      <Glow radius={60} color="#FF2450" opacity={1} />
      <circle r={13} fill="#FFD6DE" />
      <ShadedBox y={16} width={44} height={32} radius={8} fill={COLORS.steel} />
    </Transform>
  );
}
