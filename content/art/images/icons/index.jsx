import { BeachBall } from '../../props/BeachBall.jsx';
import { ChunkyToothbrush } from '../../props/ChunkyToothbrush.jsx';
import { Flame } from '../../props/Flame.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { OpenStorybook } from '../../props/OpenStorybook.jsx';
import { RewardGiftBox, RewardGiftLid } from '../../props/RewardGift.jsx';
import { SleepLetters } from '../../props/SleepLetters.jsx';
import { SleepyMoon } from '../../props/SleepyMoon.jsx';
import { Canvas } from '../../shared/Canvas.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Jar } from './Jar.jsx';
import {
  EmptyStar,
  LightningBolt,
  Padlock,
  SmilingSun,
  SparkleCluster,
  Trophy,
} from './symbols.jsx';

const RARITIES = ['common', 'rare', 'epic', 'legendary'];
const VIEW_SIZE = 212;

/** A square canvas of `size` pixels with the origin at its center. */
function Icon({ size = 256, children }) {
  return (
    <Canvas width={size} height={size}>
      <Transform x={size / 2} y={size / 2} scale={size / VIEW_SIZE}>
        {children}
      </Transform>
    </Canvas>
  );
}

function GiftIcon({ children }) {
  return (
    <Icon size={384}>
      <Transform y={101}>{children}</Transform>
    </Icon>
  );
}

const giftEntries = RARITIES.flatMap((rarity) =>
  Object.entries({
    [`gift-${rarity}-box`]: (
      <GiftIcon>
        <RewardGiftBox rarity={rarity} />
      </GiftIcon>
    ),
    [`gift-${rarity}-lid`]: (
      <GiftIcon>
        <RewardGiftLid rarity={rarity} />
      </GiftIcon>
    ),
  }),
);

export const images = {
  star: (
    <Icon>
      <GoldStar />
    </Icon>
  ),
  'star-face': (
    <Icon size={512}>
      <GoldStar expression="grin" />
    </Icon>
  ),
  'star-empty': (
    <Icon>
      <EmptyStar />
    </Icon>
  ),
  flame: (
    <Icon>
      <Flame y={100} />
    </Icon>
  ),
  heart: (
    <Icon>
      <GlossyHeart />
    </Icon>
  ),
  energy: (
    <Icon>
      <LightningBolt />
    </Icon>
  ),
  sun: (
    <Icon>
      <SmilingSun />
    </Icon>
  ),
  moon: (
    <Icon>
      <SleepyMoon expression="asleep" />
      <GoldStar x={54} y={-44} scale={0.32} rotation={12} />
    </Icon>
  ),
  sparkle: (
    <Icon>
      <SparkleCluster />
    </Icon>
  ),
  lock: (
    <Icon>
      <Padlock />
    </Icon>
  ),
  trophy: (
    <Icon>
      <Trophy />
    </Icon>
  ),
  ball: (
    <Icon>
      <BeachBall y={95} />
    </Icon>
  ),
  toothbrush: (
    <Icon>
      <ChunkyToothbrush x={80} y={88} rotation={-48} scale={0.84} />
    </Icon>
  ),
  zzz: (
    <Icon>
      <SleepLetters />
    </Icon>
  ),
  book: (
    <Icon>
      <OpenStorybook y={74} />
    </Icon>
  ),
  jar: <Jar />,
  ...Object.fromEntries(giftEntries),
};
