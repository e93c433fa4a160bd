import { ChunkyToothbrush } from '../../props/ChunkyToothbrush.jsx';
import { Gem } from '../../props/Gem.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { PlaqueBug } from '../../props/PlaqueBug.jsx';
import { SoapBubble } from '../../props/SoapBubble.jsx';
import { Tooth } from '../../props/Tooth.jsx';
import { EmbossedPath } from '../../shared/EmbossedPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { FRAMES } from './frames.js';
import { Medal } from './Medal.jsx';
import { METALS } from './metals.js';

export const SESSION_BADGES = {
  'sessions-1': (
    <Medal frame={FRAMES.sessions} metal={METALS.bronze} fieldColors={['#62C2FF', '#3566E0']}>
      <EmbossedPath
        d="M-8-78Q0-94 8-78Q28-28 78-8Q94 0 78 8Q28 28 8 76Q0 92-8 76Q-28 28-78 8Q-94 0-78-8Q-28-28-8-78Z"
        depth={7}
      />
      <PropFace expression="grin" y={-6} />
      <Twinkles points="54,-54 -54,54" color="white" />
    </Medal>
  ),
  'sessions-10': (
    <Medal frame={FRAMES.sessions} metal={METALS.silver} fieldColors={['#B678FF', '#6B2FD0']}>
      <SoapBubble x={56} y={-48} scale={0.5} color="#FF9BC2" />
      <SoapBubble x={-6} y={4} scale={1.36} color="#6CCBFF" expression="joy" rotation={-8} />
      <SoapBubble x={58} y={52} scale={0.36} color={COLORS.aqua} />
      <SoapBubble x={-60} y={-58} scale={0.22} />
    </Medal>
  ),
  'sessions-50': (
    <Medal frame={FRAMES.sessions} metal={METALS.gold} fieldColors={['#4F8DF5', '#4A2FB8']}>
      <ChunkyToothbrush x={-82} y={104} scale={0.7} rotation={6} color={COLORS.pink} />
      <PlaqueBug isRunning x={14} y={74} scale={0.7} rotation={12} />
    </Medal>
  ),
  'sessions-100': (
    <Medal frame={FRAMES.sessions} metal={METALS.platinum} fieldColors={['#FF9BC2', '#E03A88']}>
      <Tooth y={74} scale={0.82} expression="wink" />
      <Twinkles points="58,-56 -76,30 72,38" scale={1.15} />
    </Medal>
  ),
  'sessions-250': (
    <Medal frame={FRAMES.sessions} metal={METALS.amethyst} fieldColors={[COLORS.aqua, '#009AA6']}>
      <GlossyHeart y={8} scale={0.88} />
      <Symmetric>
        <StrokedPath d="M20-22Q31-40 42-22" color={COLORS.ink} width={6} />
      </Symmetric>
      <ShadedPath
        d="M-38-6Q0 0 38-6Q46-6 44 3C36 54-36 54-44 3Q-46-6-38-6Z"
        fill={COLORS.ink}
        shadeOpacity={0}
      >
        <path d="M-46-10H46V10Q0 24-46 10Z" fill="white" />
        <StrokedPath d="M-20-4V14M0-2V16M20-4V14" color={COLORS.steel} width={2} />
        <ellipse cy="42" rx="22" ry="14" fill={COLORS.blush} />
      </ShadedPath>
      <Twinkles points="44,2" color={COLORS.lemon} />
    </Medal>
  ),
  'sessions-500': (
    <Medal frame={FRAMES.sessions} metal={METALS.rainbow} fieldColors={['#982BEA', '#2E1A75']}>
      <path
        d="M-50-4H50Q66 40 88 66Q0 110-88 66Q-66 40-50-4Z"
        fill={COLORS.red}
        stroke={COLORS.gold}
        strokeWidth="7"
      />
      <Tooth y={72} scale={0.82} expression="joy" />
      <StrokedPath d="M-56 8Q0 30 56 8" color={COLORS.gold} width={8} />
      <Gem y={22} scale={0.7} color={COLORS.blue} />
      <Twinkles points="-82,-14 82,-14" scale={0.7} />
    </Medal>
  ),
};
