import { GrassMound } from '../../../props/GrassMound.jsx';
import { Moonflower } from '../../../props/Moonflower.jsx';
import { SleepyMoon } from '../../../props/SleepyMoon.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Twinkles } from '../../../shared/Twinkles.jsx';

export function MoonlitFlower() {
  return (
    <g>
      <BackdropDisk y={-104} scale={1.14} colors={['#2E1A75', '#7A3FD6']} />
      <Glow y={-140} radius={110} color={COLORS.aqua} />
      <GrassMound color={COLORS.pine} y={-4} />
      <Twinkles points="-80,-76 84,-84 -52,-56 58,-58" color={COLORS.lemon} scale={0.5} />
      <Moonflower expression="joy" y={6} scale={1.14} />
      <SleepyMoon x={-102} y={-212} scale={0.3} />
      <SmallBlossom x={-62} y={0} scale={0.6} color={COLORS.lilac} />
      <SmallBlossom x={62} y={2} scale={0.5} color={COLORS.blush} />
      <Twinkles points="104,-222 126,-170 -122,-30 122,-34" />
    </g>
  );
}
