import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const LACQUER_COLOR = '#FFF6EE';
const BASS_BODY =
  'M0-400C50-400 60-376 86-356C116-330 108-290 92-268C60-262 60-206 104-196C150-130 130-36 0-36C-130-36-150-130-104-196C-60-206-60-262-92-268C-108-290-116-330-86-356C-60-376-50-400 0-400Z';

/** Origin on the floor below the keyboard, which is on the left; 560 units wide. */
export function GrandPiano(transform) {
  return (
    <Transform {...transform}>
      <CastShadow x={240} radius={300} />
      {[
        [40, 0],
        [200, -30],
        [440, -10],
      ].map(([x, y]) => (
        <Transform key={x} x={x} y={y}>
          <path d="M-24-150H24L11-12H-11Z" fill={LACQUER_COLOR} />
          <circle cy={-8} r={13} fill={COLORS.gold} />
        </Transform>
      ))}
      <path
        d="M108-254L180-390Q250-370 300-404Q370-470 450-450Q510-430 486-384L150-256Z"
        fill="#EFE3F5"
        stroke={COLORS.gold}
        strokeWidth={5}
      />
      <Gloss d="M190-310L420-410" width={12} />
      <StrokedPath d="M400-240L430-364" color={COLORS.gold} width={8} />
      <path
        d="M60-190L110-256H420Q510-250 500-190Z"
        fill="#E8A63C"
        stroke={LACQUER_COLOR}
        strokeWidth={12}
      />
      <StrokedPath d="M120-238H440M106-222H466M96-206H476" color="#FFF0B8" width={3} />
      <ShadedPath d="M60-196H506V-130Q506-104 470-104H-70V-140H50Z" fill={LACQUER_COLOR} />
      <Gloss d="M110-172H330M360-172H390" opacity={0.3} />
      <StrokedPath d="M-66-108H480" color={COLORS.gold} width={5} />
      <path d="M-80-132L-16-238H98L112-258L58-196L48-132Z" fill={COLORS.ink} />
      <g transform="translate(-70 -140) skewX(-33)">
        <rect y={-92} width={112} height={92} fill="white" />
        <GridRepeat y={-86} rowCount={7} step={[0, 12.5]}>
          {(index) => (
            <>
              <StrokedPath d="M0 3H110" color={COLORS.steel} width={1.5} />
              {index !== 2 && <rect x={50} width={62} height={7} fill={COLORS.ink} />}
            </>
          )}
        </GridRepeat>
      </g>
    </Transform>
  );
}

export function PianoStool(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-70-70L-80 0M70-70L80 0" color={LACQUER_COLOR} width={18} />
      <ShadedBox y={-84} width={220} height={46} radius={22} fill="#D11F45" />
    </Transform>
  );
}

/** Origin at the endpin; 270 units wide and 660 high. */
export function DoubleBass(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-40" color={COLORS.steel} width={9} />
      <StrokedPath d={BASS_BODY} color="#7A3820" width={12} />
      <ShadedPath d={BASS_BODY} fill="#DB7A35" lightOffset={[-18, -10]} shadeOpacity={0.2}>
        <Gloss d="M-80-320Q-74-348-44-366M-104-130Q-106-156-92-176" opacity={0.4} />
      </ShadedPath>
      <Symmetric>
        <StrokedPath d="M40-246C20-250 66-160 42-156" color="#54261C" width={8} />
        <StrokedPath d="M0-600H28M0-578H28" color={COLORS.gold} width={10} />
      </Symmetric>
      <StrokedPath d="M0-560V-620" color="#A85528" width={30} />
      <ShadedOval y={-634} rx={24} fill="#DB7A35">
        <circle r={9} fill="#7A3820" />
      </ShadedOval>
      <path d="M-13-566H13L22-260H-22ZM-22-140H22L8-56H-8Z" fill={COLORS.ink} />
      <StrokedPath d="M-26-186H26" color={COLORS.cream} width={10} />
      <StrokedPath
        d="M-8-566L-15-136M-3-566L-5-136M3-566L5-136M8-566L15-136"
        color="#FFF0D0"
        width={2}
      />
    </Transform>
  );
}
