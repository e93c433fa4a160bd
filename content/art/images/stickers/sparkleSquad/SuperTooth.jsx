import { GoldStar } from '../../../props/GoldStar.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

function HeroMask() {
  return (
    <Transform y={-110}>
      <Symmetric>
        <path d="M-1-14Q30-30 60-18L80-16V2L58 4Q40 26-1 8Z" fill={COLORS.indigo} />
        <ellipse cx="27" cy="-2" rx="16" ry="14" fill="white" />
      </Symmetric>
      <PropFace expression="grin" scale={1.38} y={0} cheekColor="none" />
    </Transform>
  );
}

export function SuperTooth() {
  return (
    <g>
      <RadialRepeat count={12} y={-88}>
        <path d="M-30-92L0-124L30-92Z" fill={COLORS.aqua} stroke={COLORS.aqua} strokeWidth="8" />
      </RadialRepeat>
      <BackdropDisk y={-88} scale={1.04} colors={[COLORS.blue, COLORS.purple]} hasRays />
      <Transform rotation={12} x={-14} y={-8} scale={0.92}>
        <ShadedPath
          d="M-60-96C-100-90-130-60-160-62Q-150-26-124-24Q-126 6-92 8Q-70 34-30 14Q30 10 60-80Z"
          fill={COLORS.red}
        >
          <StrokedPath d="M-70-70L-122-26M-60-44L-90 6" color={COLORS.crimson} width={5} />
        </ShadedPath>
        <StrokedPath d="M64-82Q104-92 110-140" color="white" width={18} />
        <ShadedOval x={111} y={-150} rx={19} fill={COLORS.red} />
        <Tooth />
        <StrokedPath d="M-68-76Q0-50 68-76" color={COLORS.red} width={11} />
        <GoldStar y={-60} scale={0.2} />
        <HeroMask />
      </Transform>
      <Twinkles points="-98,-186 98,8" />
    </g>
  );
}
