import { Flame } from '../../../props/Flame.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Rock } from '../../../scenery/Rock.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor, mixColors } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

export function Cliff({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-260 0L-150-110L-134-290Q-130-310-106-310H30Q50-310 54-290L62-216H124Q140-216 142-200L156-110L270 0Z"
        fill={color}
        lightOffset={[-30, 0]}
      >
        <StrokedPath
          d="M-200-250H200M-200-160Q0-146 200-160M-240-84Q0-66 240-84"
          color={lightenColor(color)}
          width={16}
          opacity={0.7}
        />
      </ShadedPath>
    </Transform>
  );
}

/** Cliffs and sand that meet at `horizonY`. `children` are drawn in the sky. */
export function Desert({
  skyColors = ['#35B8E0', '#9BE5E8', '#FFF0C2'],
  cliffColor = '#E8694A',
  sandColor = '#FFCF85',
  horizonY = 580,
  children,
}) {
  const distantColor = mixColors(cliffColor, skyColors.at(-1), 0.5);
  return (
    <>
      <Sky colors={skyColors} horizonY={horizonY} />
      {children}
      <Transform y={horizonY + 16}>
        <Cliff x={400} scale={0.45} color={distantColor} />
        <Cliff x={830} scale={0.55} color={distantColor} />
        <Cliff x={110} scale={1.1} color={cliffColor} />
        <Cliff x={1110} scale={0.95} color={cliffColor} />
        <Hill ridge={[-10, -24, -8, -20]} color={sandColor} />
      </Transform>
      <Scatter area={[0, horizonY + 50, 1200, 850 - horizonY]} count={22}>
        <StrokedPath d="M-26 0H10M26 0H32" color={darkenColor(sandColor, 0.14)} width={7} />
      </Scatter>
    </>
  );
}

/** Origin at bottom center; 640 units wide and 560 high. */
export function Barn(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-290 0V-320L-190-470L0-550L190-470L290-320V0Z"
        fill="#D9434F"
        lightOffset={[0, 34]}
      >
        <GridRepeat x={-250} columnCount={11} step={[50, 0]}>
          <StrokedPath d="M0 0V-560" color="#B83248" />
        </GridRepeat>
      </ShadedPath>
      <StrokedPath d="M-316-296L-196-476L0-558L196-476L316-296" color={COLORS.cream} width={28} />
      <rect x={-170} y={-290} width={340} height={290} fill="#A32D48" />
      <Symmetric>
        <StrokedPath d="M0-6V-290H170V-6ZM0-6L170-290" color="#F7C9B8" width={13} />
      </Symmetric>
      <RoundWindow y={-410} scale={1.5} frameColor={COLORS.cream} />
    </Transform>
  );
}

export function HayBale(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={130} />
      <ShadedBox y={-62} width={230} height={124} radius={24} fill="#F5B83D">
        <StrokedPath
          d="M-100-36H100M-84-10H100M-104 16H100M-90 40H100"
          color={COLORS.lemon}
          width={5}
          strokeDasharray="34 24"
        />
        <StrokedPath d="M-56-62V62M56-62V62" color={COLORS.brown} width={8} />
      </ShadedBox>
    </Transform>
  );
}

export function Campfire(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-60} radius={380} radiusY={280} color="#FFC04D" opacity={0.7} />
      <Flame y={-20} />
      <StrokedPath d="M-84-34L80 0" color={COLORS.bark} width={30} />
      <StrokedPath d="M84-34L-80 0" color={COLORS.brown} width={30} />
      <GridRepeat x={-90} y={28} columnCount={4} step={[60, 0]}>
        <Rock scale={0.36} />
      </GridRepeat>
      <Twinkles points="-40,-230 30,-270 60,-200 -10,-320" scale={0.6} color={COLORS.lemon} />
    </Transform>
  );
}
