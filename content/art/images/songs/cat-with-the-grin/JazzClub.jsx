import { Moon } from '../../../scenery/Moon.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Skyline } from '../../../scenery/Skyline.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { WoodFloor } from '../../../scenery/WoodFloor.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const WINDOW = 'M-230 0V-250C-230-520 230-520 230-250V0Z';
const CURTAIN_COLOR = '#D11F45';

export function CityWindow(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d={WINDOW} fill="#1B2470">
        <GradientPath d={WINDOW} colors={['#161C66', '#3F4FC2', '#E88FC2']} />
        <StarField area={[-230, -440, 460, 200]} count={16} />
        <Moon x={-90} y={-340} scale={0.5} isCrescent />
        <Skyline x={-260} scale={0.75} color="#1F1A5C" seed={2} />
      </ShadedPath>
      <StrokedPath d="M-77-430V0M77-430V0M-230-250H230" color="#D9982E" width={6} />
      <StrokedPath d={WINDOW} color="#F2B845" width={16} />
    </Transform>
  );
}

/** An art deco wall above a stage that starts at y = 660. */
export function JazzClub() {
  return (
    <>
      <Sky colors={['#240B33', '#4F1547', '#6B1F4F']} />
      <GridRepeat y={40} columnCount={11} rowCount={8} step={[120, 90]} stagger={60}>
        <StrokedPath
          d="M-40 0A40 40 0 0 1 40 0L0 30ZM0 30V-40M0 30L-26-30M0 30L26-30"
          color={COLORS.gold}
          width={2}
          opacity={0.16}
        />
      </GridRepeat>
      <WoodFloor color="#8A4538" />
      <StrokedPath d="M0 658H1200" color="#D9982E" width={8} />
    </>
  );
}

export function BandShell(transform) {
  return (
    <Transform {...transform}>
      {['#4F1F7A', '#7A2A94', '#B0389C', '#E85A9C'].map((color, index) => {
        const radius = 560 - index * 115;
        const arch = `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`;
        return (
          <g key={color}>
            <path d={arch} fill={color} />
            <StrokedPath d={arch} color="#FFF0B8" width={12} strokeDasharray="0.1 44" />
          </g>
        );
      })}
    </Transform>
  );
}

export function ClubCurtains() {
  return (
    <>
      <Transform x={600}>
        <Symmetric>
          <ShadedPath
            d="M-620 0H-410Q-420 360-550 540Q-500 680-510 900H-620Z"
            fill={CURTAIN_COLOR}
            lightOffset={[-16, 0]}
            shadeOpacity={0.3}
          >
            <StrokedPath
              d="M-470 0Q-470 330-570 530M-540 0Q-530 300-590 530M-570 570Q-550 720-560 900"
              color="#8F1238"
              width={18}
            />
          </ShadedPath>
          <StrokedPath d="M-610 530Q-580 552-546 540" color={COLORS.gold} width={18} />
        </Symmetric>
      </Transform>
      <GridRepeat x={100} columnCount={6} step={[200, 0]}>
        <ellipse rx={116} ry={72} fill={CURTAIN_COLOR} stroke={COLORS.gold} strokeWidth={7} />
        <StrokedPath d="M-76 8Q0 76 76 8" color="#8F1238" width={8} />
      </GridRepeat>
    </>
  );
}

/** A beam from above and its pool of light, which is centered on the origin. */
export function Spotlight({ color = '#FFC15C', ...transform }) {
  return (
    <Transform {...transform}>
      <GradientPath d="M-150-900H-50L380 0H-380Z" colors={[`${color}CC`, `${color}33`]} />
      <ellipse rx={380} ry={76} fill={color} fillOpacity={0.75} />
    </Transform>
  );
}

export function CandleTable(transform) {
  return (
    <Transform {...transform}>
      <ellipse rx={190} ry={56} fill="#24082E" />
      <Glow y={-76} radius={130} opacity={0.9} />
      <StrokedPath d="M0-20V-64M-18-18H18" color={COLORS.amber} width={9} />
      <path d="M-40-60L-22-112H22L40-60Z" fill="#FFE9A8" />
    </Transform>
  );
}
