import { Gem } from '../../../props/Gem.jsx';
import { SleepyMoon } from '../../../props/SleepyMoon.jsx';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

function WinterCabin(transform) {
  return (
    <Transform {...transform}>
      <path d="M16-70H28V-40H16Z" fill={COLORS.tan} />
      <ShadedPath d="M-36 0V-40L0-68L36-40V0Z" fill={COLORS.red} lightOffset={[-7, 0]} />
      <StrokedPath d="M-42-36L0-70L42-36" color="white" width={12} />
      <path d="M-10 0V-16A10 10 0 0 1 10-16V0Z" fill={COLORS.lemon} />
      <RoundWindow y={-42} scale={0.3} />
    </Transform>
  );
}

export function SnowGlobe() {
  return (
    <g>
      <circle cy="-140" r="106" fill={COLORS.sky} />
      <ShadedOval y={-140} rx={98} fill={COLORS.indigo} shadeOpacity={0.08}>
        <GradientPath d="M-100-100H100V60H-100Z" colors={['#33208F', '#8A5CF0', '#FF9BC8']} />
        <SleepyMoon x={30} y={-62} scale={0.2} />
        <path d="M-100 46Q-40 28 10 44Q60 30 100 42V100H-100Z" fill="#F2F9FF" />
        <PineTree x={-54} y={54} scale={0.25} snowColor="white" />
        <PineTree x={68} y={48} scale={0.17} snowColor="white" />
        <WinterCabin x={12} y={56} />
        <PolkaDots points="-30,-66 -4,-82 -18,-36 62,-44 78,-22 -80,-6 2,-50 46,-28" radius={3.5} />
      </ShadedOval>
      <Gloss d="M-82-166Q-72-202-42-218" width={9} />
      <ShadedPath d="M-70-54H70L88-12Q92 2 76 2H-76Q-92 2-88-12Z" fill="#B678FF" />
      <ShadedBox y={-56} width={156} height={16} radius={8} fill={COLORS.gold} />
      <PropFace expression="grin" y={-30} scale={0.95} />
      <Symmetric>
        <Gem x={60} y={-22} scale={0.55} color={COLORS.aqua} />
      </Symmetric>
      <Twinkles points="-108,-224 116,-66 108,-226 -116,-62" />
    </g>
  );
}
