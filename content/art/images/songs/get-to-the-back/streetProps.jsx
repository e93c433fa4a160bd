import { SpeakerCone } from '../../../props/Loudspeaker.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { FUNK_COLORS } from './CityBlock.jsx';

export function BoomBox(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={300} />
      <StrokedPath d="M-180-290V-360H180V-290M220-300L290-440" color="#E6ECFF" width={18} />
      <GridRepeat x={-90} y={-306} columnCount={4} step={[60, 0]}>
        {(index) => <ShadedBox width={46} height={36} fill={FUNK_COLORS[index + 1]} />}
      </GridRepeat>
      <ShadedBox y={-150} width={540} height={300} radius={36} fill="#19BFC9" />
      <rect x={-236} y={-274} width={472} height={60} rx={14} fill={COLORS.ink} />
      <GridRepeat x={-216} y={-222} columnCount={17} step={[27, 0]}>
        {(index) => (
          <StrokedPath
            d={`M0-6v${-6 - ((index * 7) % 5) * 7}`}
            color={FUNK_COLORS[1 + (index % 4)]}
            width={13}
          />
        )}
      </GridRepeat>
      <Symmetric>
        <SpeakerCone x={164} y={-108} scale={1.25} color="#FF4F9A" />
      </Symmetric>
      <ShadedBox y={-130} width={120} height={84} radius={10} fill={COLORS.cream}>
        <StrokedPath d="M-26 0H26" color={COLORS.ink} width={32} />
        <PolkaDots points="-24,0 24,0" radius={9} />
      </ShadedBox>
      <PolkaDots points="-36,-50 0,-50 36,-50" radius={12} color={COLORS.gold} />
    </Transform>
  );
}

export function Hydrant(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={70} />
      <ShadedBox y={-96} width={128} height={38} radius={10} fill={COLORS.crimson} />
      <ShadedPath d="M-40 0V-140C-40-200 40-200 40-140V0Z" fill={COLORS.red} />
      <StrokedPath d="M-46-138H46M-48-6H48M0-186V-194" color={COLORS.crimson} width={16} />
      <ShadedOval y={-94} rx={20} fill={COLORS.gold} />
    </Transform>
  );
}

export function TrafficLight(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={60} />
      <StrokedPath d="M0 0V-440M-20-4H20" color={COLORS.plum} width={20} />
      <ShadedBox y={-500} width={84} height={196} radius={22} fill={COLORS.plum} />
      {['#8F3560', '#94744F', '#3FF08F'].map((color, index) => (
        <ShadedOval key={color} y={-560 + index * 58} rx={24} fill={color} />
      ))}
    </Transform>
  );
}

/** A camera on a tripod, with its flash firing. */
export function PressCamera(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-130L-56 40M0-130L56 40M0-130V50" color={COLORS.ink} width={11} />
      <ShadedBox x={-20} y={-234} width={54} height={44} fill={COLORS.steel} />
      <ShadedBox y={-170} width={150} height={100} radius={18} fill={COLORS.plum}>
        <path d="M-80-50H80V-24H-80Z" fill={COLORS.steel} />
      </ShadedBox>
      <circle cx={22} cy={-166} r={36} fill={COLORS.ink} stroke="#E6ECFF" strokeWidth={9} />
      <ShadedOval x={26} y={-166} rx={18} fill={COLORS.blue} />
      <Glow x={-20} y={-244} radius={130} color="#FFFFFF" opacity={1} />
      <Sparkle x={-20} y={-244} scale={4.4} />
    </Transform>
  );
}
