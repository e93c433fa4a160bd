import { Bush } from '../../../scenery/Bush.jsx';
import { Chimney } from '../../../scenery/Chimney.jsx';
import { LeafSprig } from '../../../scenery/LeafSprig.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const WALL =
  'M-620 20Q-500-20-494-170L-470-660H470L494-170Q500-20 620 30Q500 60 420 16Q200 30 60 14Q10 56-70 14Q-300 24-470 12Q-540 44-620 20Z';
const ROOF =
  'M-620-600C-560-900-260-1090 0-1090S560-900 620-600Q620-550 540-570Q0-700-540-570Q-620-550-620-600Z';

function RoundDoor(transform) {
  return (
    <Transform {...transform}>
      <circle r={152} fill="#7A4640" />
      <RadialRepeat count={16}>
        <rect x={-25} y={-158} width={50} height={30} rx={11} fill="#F6D9A8" />
      </RadialRepeat>
      <ShadedOval rx={124} fill="#1FAE9E">
        <StrokedPath d="M-75-124V124M-25-124V124M25-124V124M75-124V124" color="#14897F" width={5} />
      </ShadedOval>
      <RoundWindow y={-44} scale={1.2} frameColor="#F6D9A8" />
      <ShadedOval x={84} y={22} rx={15} fill={PALETTE.light} />
    </Transform>
  );
}

/** Origin at bottom center; 1240 units wide and 1090 high. `children` are shadows on its wall. */
export function CloverHouse({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <Chimney x={330} y={-900} scale={2.6} rotation={8} />
      <ShadedPath d={WALL} fill="#BC7654" lightOffset={[-40, 0]} shadeOpacity={0.25}>
        <Glow x={60} y={-280} radius={720} radiusY={520} color="#FFDB85" opacity={1} />
        <StrokedPath
          d="M-440-520Q-456-380-446-300M-470-130Q-476-60-510-20M-170-560Q-180-480-170-420M-40-580V-480M90-560Q100-500 92-440M300-560V-480M420-540Q436-440 430-380M-110-120V-20M450-150Q456-70 490-24"
          color="#8A4A3C"
          width={8}
          opacity={0.35}
        />
        <GridRepeat x={-480} columnCount={7} step={[150, 0]}>
          <path
            d="M0-660Q24-480 4-330T-16 30H40Q60-140 50-320T56-660Z"
            fill="#8A4A3C"
            opacity={0.13}
          />
        </GridRepeat>
        {children}
        <path d={ROOF} transform="translate(0 40)" fill={PALETTE.shadow} opacity={0.3} />
      </ShadedPath>
      <ShadedPath d={ROOF} fill="#F2587E" lightOffset={[-20, -20]}>
        <PolkaDots
          points="-470,-680 -170,-730 150,-740 450,-690 -280,-920 40,-970 310,-900"
          radius={62}
          color="#FFF0E0"
        />
      </ShadedPath>
      <LeafSprig x={-480} y={-250} scale={0.9} rotation={4} color={PALETTE.moss} />
      <LeafSprig x={-496} y={10} rotation={3} color={PALETTE.moss} />
      <RoundDoor x={-300} y={-142} />
      <Glow x={-310} y={-440} radius={190} color={PALETTE.highlight} opacity={0.9} />
      <RoundWindow x={-310} y={-440} scale={2.1} />
      <Bush x={-310} y={-345} scale={0.5} color={PALETTE.moss} berryColor="#FF9CC2" />
      <ShadedBox x={-310} y={-354} width={160} height={32} fill={PALETTE.bark} />
    </Transform>
  );
}
