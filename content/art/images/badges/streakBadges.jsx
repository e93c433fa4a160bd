import { Flame } from '../../props/Flame.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { FRAMES } from './frames.js';
import { Medal } from './Medal.jsx';
import { METALS } from './metals.js';

function WeekOfStars() {
  return (
    <g>
      <RadialRepeat count={7} y={-2}>
        <GoldStar y={-74} scale={0.2} />
      </RadialRepeat>
      <Flame y={48} scale={0.52} expression="joy" />
    </g>
  );
}

function Campfire() {
  return (
    <g>
      <Flame y={56} scale={0.72} expression="grin" />
      <Symmetric>
        <ShadedBox y={62} width={124} height={24} radius={12} rotation={14} fill={COLORS.brown}>
          <circle cx="-50" r="9" fill={COLORS.sand} />
        </ShadedBox>
      </Symmetric>
      <Twinkles points="66,-54 -70,-50 -76,4" scale={0.7} />
    </g>
  );
}

function FullMoon() {
  return (
    <g>
      <Glow radius={130} color={COLORS.purple} opacity={1} />
      <ShadedOval y={-6} rx={70} fill="#FFF0A8" shadeOpacity={0.1}>
        <PolkaDots points="-30,-40 52,-22" radius={12} color="#F5D36B" />
        <PolkaDots points="12,-50 24,46 -56,-12" radius={7} color="#F5D36B" />
      </ShadedOval>
      <PropFace expression="happy" y={-6} scale={1.25} />
      <Cloud x={-30} y={66} scale={0.42} color={COLORS.lilac} />
      <Twinkles points="80,-68 -82,-68" scale={0.65} />
    </g>
  );
}

function Comet() {
  return (
    <g>
      <Transform x={-44} y={62} rotation={42}>
        <g transform="scale(0.66 0.94)">
          <Flame />
        </g>
      </Transform>
      <GoldStar x={-18} y={28} scale={0.6} rotation={-14} expression="wink" />
      <Twinkles points="-64,-56 66,30 -22,-76" color="white" scale={0.75} />
    </g>
  );
}

export const STREAK_BADGES = {
  'streak-3': (
    <Medal frame={FRAMES.streak} metal={METALS.bronze} fieldColors={['#B678FF', '#6B2FD0']}>
      <Flame y={74} scale={0.8} expression="happy" />
      <Twinkles points="64,-50 -70,-44 -68,30" scale={0.75} />
    </Medal>
  ),
  'streak-7': (
    <Medal frame={FRAMES.streak} metal={METALS.silver} fieldColors={['#4FB0F5', '#3550D0']}>
      <WeekOfStars />
    </Medal>
  ),
  'streak-14': (
    <Medal frame={FRAMES.streak} metal={METALS.gold} fieldColors={['#0B5C9E', COLORS.mint]}>
      <Campfire />
    </Medal>
  ),
  'streak-30': (
    <Medal frame={FRAMES.streak} metal={METALS.platinum} fieldColors={['#231259', '#6B3FD6']}>
      <FullMoon />
    </Medal>
  ),
  'streak-100': (
    <Medal frame={FRAMES.streak} metal={METALS.amethyst} fieldColors={['#1A0E4A', '#3550D0']}>
      <Comet />
    </Medal>
  ),
};
