import { GrassMound } from '../../../props/GrassMound.jsx';
import { Moonflower } from '../../../props/Moonflower.jsx';
import { SleepyMoon } from '../../../props/SleepyMoon.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

/** Dark outer petals separate the white bloom from the sticker's white edge. */
function NightPetals() {
  return (
    <RadialRepeat count={6} y={-172}>
      <GradientPath
        d="M0 0C-76-34-58-92-4-118Q0-120 4-118C58-92 76-34 0 0Z"
        colors={['#6B3FD6', '#231259']}
      />
      <PolkaDots points="0,-104 -25,-87 25,-87" radius={3.2} color={COLORS.lemon} />
    </RadialRepeat>
  );
}

export function MoonlitFlower() {
  return (
    <g>
      <GrassMound color={COLORS.pine} y={-6} scale={0.8} />
      <NightPetals />
      <Moonflower expression="joy" y={-4} scale={1.12} />
      <SleepyMoon x={-106} y={-274} scale={0.3} />
      <SmallBlossom x={-48} y={-4} scale={0.55} color={COLORS.lilac} />
      <SmallBlossom x={50} y={-4} scale={0.5} color={COLORS.blush} />
      <Twinkles points="74,-278 126,-172 -128,-172 98,-72" />
    </g>
  );
}
