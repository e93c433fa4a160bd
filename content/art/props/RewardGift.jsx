import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Sparkle } from '../shared/Sparkle.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Gem } from './Gem.jsx';
import { GoldStar } from './GoldStar.jsx';
import { JeweledCrown } from './JeweledCrown.jsx';

const GIFT_STYLES = {
  common: {
    color: COLORS.mint,
    lidColor: '#2FDBC2',
    ribbonColor: '#FF8FB6',
    pattern: <PolkaDots points="-52,-14 -30,8 -54,30 52,-14 30,8 54,30" radius={6} opacity={0.6} />,
  },
  rare: {
    color: COLORS.blue,
    lidColor: '#62C2FF',
    ribbonColor: COLORS.lemon,
    pattern: (
      <Gloss
        d="M-90 10L-30-50M-90 50L10-50M-50 50L50-50M-10 50L90-50M30 50L90-10"
        width={11}
        opacity={0.35}
      />
    ),
    ornament: <GoldStar y={-141} scale={0.22} />,
  },
  epic: {
    color: COLORS.purple,
    lidColor: '#BE7CFF',
    ribbonColor: COLORS.gold,
    hasDoubleBow: true,
    pattern: (
      <Symmetric>
        <Sparkle x={52} y={-14} scale={0.9} color={COLORS.lemon} />
        <Sparkle x={44} y={26} scale={0.7} />
        <PolkaDots points="28,-20 60,10 24,34" radius={2.5} />
      </Symmetric>
    ),
    ornament: <Gem y={-139} scale={0.95} color={COLORS.pink} />,
    seal: <GoldStar y={-46} scale={0.3} colors={['white', COLORS.lemon]} />,
  },
  legendary: {
    color: '#FFB81A',
    lidColor: '#FFD84D',
    ribbonColor: '#F23D6D',
    hasDoubleBow: true,
    pattern: (
      <g>
        <RadialRepeat count={12} y={4}>
          <path d="M0 0L-12-90H12Z" fill={COLORS.lemon} />
        </RadialRepeat>
        <path d="M-70 36H70V50H-70Z" fill={COLORS.amber} />
        <PolkaDots points="-56,40 -42,40 -28,40 28,40 42,40 56,40" radius={3} />
      </g>
    ),
    ornament: <JeweledCrown y={-128} scale={0.72} />,
    seal: (
      <g>
        <RadialRepeat count={12} y={-46}>
          <circle cy="-25" r="6" fill="white" />
        </RadialRepeat>
        <ShadedOval y={-46} rx={25} fill={COLORS.gold} />
        <Gem y={-45} scale={0.85} color={COLORS.blue} />
      </g>
    ),
  },
};

function BowLoop({ color, ...transform }) {
  return (
    <Transform y={-134} {...transform}>
      <ShadedPath d="M0 0C8-44 44-66 58-42C72-14 40 4 0 0Z" fill={color} lightOffset={[0, -7]} />
      <path d="M8-5Q26-32 40-27Q44-12 8-5Z" fill={COLORS.ink} opacity="0.22" />
      <Gloss d="M22-34Q32-46 43-46" width={4} />
    </Transform>
  );
}

/** The open box, 136 units wide. It shares its origin with RewardGiftLid. */
export function RewardGiftBox({ rarity }) {
  const { color, ribbonColor, pattern, seal } = GIFT_STYLES[rarity];
  return (
    <g>
      <ShadedBox y={-53} width={136} height={102} radius={13} fill={color}>
        {pattern}
        <path d="M-14-52H14V52H-14Z" fill={ribbonColor} />
        <path d="M-70-52H70V-33H-70Z" fill={COLORS.ink} opacity="0.18" />
      </ShadedBox>
      {seal}
    </g>
  );
}

/** The lid and bow, positioned on top of a RewardGiftBox with the same origin. */
export function RewardGiftLid({ rarity }) {
  const { lidColor, ribbonColor, hasDoubleBow, ornament } = GIFT_STYLES[rarity];
  return (
    <g>
      <Symmetric>
        {hasDoubleBow && <BowLoop color={ribbonColor} rotation={-26} scale={0.95} />}
        <BowLoop
          color={ribbonColor}
          rotation={hasDoubleBow ? 14 : 0}
          scale={hasDoubleBow ? 1.12 : 1}
        />
      </Symmetric>
      <ShadedBox y={-114} width={160} height={38} radius={12} fill={lidColor}>
        <path d="M-16-20H16V20H-16Z" fill={ribbonColor} />
      </ShadedBox>
      <Gloss d="M-67-123H-36" width={6} />
      <ShadedBox y={-139} width={28} height={22} radius={10} fill={ribbonColor} />
      {ornament}
    </g>
  );
}
