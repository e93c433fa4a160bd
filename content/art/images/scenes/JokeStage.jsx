import { GoldStar } from '../../props/GoldStar.jsx';
import { SleepyMoon } from '../../props/SleepyMoon.jsx';
import { Bush } from '../../scenery/Bush.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { WoodFloor } from '../../scenery/WoodFloor.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

const CURTAIN_COLOR = '#F0426E';

function SideCurtain() {
  return (
    <>
      <ShadedPath
        d="M-620 0H-300C-310 240-390 420-490 500Q-430 600-420 740Q-470 764-510 744Q-560 768-620 744Z"
        fill={CURTAIN_COLOR}
        lightOffset={[-20, 0]}
        shadeOpacity={0.22}
      >
        <path
          d="M-390 0Q-400 320-520 490Q-440 280-430 0ZM-490 0Q-490 300-556 490Q-524 280-530 0ZM-530 520Q-490 620-490 760H-520Q-510 620-530 520Z"
          fill={darkenColor(CURTAIN_COLOR, 0.22)}
        />
        <StrokedPath
          d="M-360 140Q-380 300-440 400M-466 140Q-474 280-500 380M-568 140V400M-566 560V720"
          color={lightenColor(CURTAIN_COLOR)}
          width={10}
        />
      </ShadedPath>
      <StrokedPath d="M-610 490Q-540 524-486 500M-496 506V570" color={COLORS.gold} width={16} />
      <path d="M-496 556L-516 616Q-496 626-476 616Z" fill={COLORS.gold} />
    </>
  );
}

function Valance() {
  return (
    <GridRepeat x={120} columnCount={5} step={[240, 0]}>
      <path d="M-126 0V60C-70 150 70 150 126 60V0Z" fill={darkenColor(CURTAIN_COLOR, 0.12)} />
      <StrokedPath
        d="M-100 30C-50 100 50 100 100 30M-60 14Q0 60 60 14"
        color={darkenColor(CURTAIN_COLOR, 0.3)}
        width={7}
      />
      <StrokedPath d="M-120 68C-66 150 66 150 120 68" color={COLORS.gold} width={12} />
      <GoldStar x={-120} y={70} scale={0.28} />
    </GridRepeat>
  );
}

export function JokeStage() {
  return (
    <>
      <Sky colors={['#2B1470', '#5A2BAD', '#8A4FD1']} />
      <StarField area={[160, 130, 880, 380]} count={40} />
      <StrokedPath d="M360 0V240M850 0V260" color={COLORS.lilac} width={3} />
      <SleepyMoon x={365} y={280} scale={0.5} expression="joy" />
      <GoldStar x={850} y={290} scale={0.42} expression="joy" />
      <TreeLine y={630} color="#5230A3" scale={0.9} />
      <WoodFloor y={630} color="#C9834F" />
      <Bush x={230} y={660} scale={0.8} color="#259C94" />
      <Bush x={970} y={660} scale={0.8} color="#259C94" seed={3} />
      <Toadstool x={930} y={700} scale={0.7} />
      <GradientPath d="M540 60H660L900 730H300Z" colors={['#FFF0A8E6', '#FFC9B080', '#FFD98A40']} />
      <ellipse cx={600} cy={730} rx={300} ry={66} fill="#FFF0B3" fillOpacity={0.8} />
      <Transform x={600}>
        <Symmetric>
          <SideCurtain />
        </Symmetric>
      </Transform>
      <Valance />
      <rect y={830} width={1200} height={70} fill="#5B1F8F" />
      <StrokedPath d="M0 830H1200" color={COLORS.gold} width={12} />
      <GridRepeat x={60} y={868} columnCount={10} step={[120, 0]}>
        <Glow radius={60} opacity={0.8} />
        <circle r={14} fill="#FFF6C9" />
      </GridRepeat>
    </>
  );
}
