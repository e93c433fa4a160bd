import { GoldStar } from '../../../props/GoldStar.jsx';
import { KnitHat } from '../../../props/KnitHat.jsx';
import { Mitten } from '../../../props/Mitten.jsx';
import { Nightcap } from '../../../props/Nightcap.jsx';
import { Sled } from '../../../props/Sled.jsx';
import { SleepyMoon } from '../../../props/SleepyMoon.jsx';
import { Snowflake } from '../../../props/Snowflake.jsx';
import { Snowman } from '../../../props/Snowman.jsx';
import { Telescope } from '../../../props/Telescope.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { CrownedWishingStar } from './CrownedWishingStar.jsx';
import { LongestScarf } from './LongestScarf.jsx';
import { SkatingPenguin } from './SkatingPenguin.jsx';
import { SnowGlobe } from './SnowGlobe.jsx';

export const SNOW_AND_STARS = {
  snowflake: (
    <Sticker bounds="-96 -102 192 204">
      <Snowflake expression="grin" rotation={8} />
    </Sticker>
  ),
  mittens: (
    <Sticker bounds="-136 -172 274 212">
      <StrokedPath
        d="M-50-6C-50 46 20 40 10 16C0 0-22 24 4 36Q50 46 52-6"
        color={COLORS.purple}
        width={6}
      />
      <Mitten x={-50} rotation={-5} isMirrored expression="happy" />
      <Mitten x={52} rotation={5} y={-6} expression="joy" />
    </Sticker>
  ),
  'red-sled': (
    <Sticker bounds="-114 -162 248 222">
      <Transform rotation={22}>
        <ShadedPath
          d="M-102 24Q-124 20-114 2Q-106-14-86-6H86Q112-12 116 8Q116 24 94 26Q0 44-102 24Z"
          fill="#C7E8FF"
        />
        <Transform x={16} y={-68} rotation={-10}>
          <ShadedOval y={-32} rx={40} ry={35} fill="#D3ECFF" />
          <KnitHat y={-50} scale={0.72} color={COLORS.mint} />
          <PropFace expression="joy" y={-33} scale={0.85} />
        </Transform>
        <Sled />
      </Transform>
    </Sticker>
  ),
  'sleepy-moon': (
    <Sticker bounds="-88 -120 184 218">
      <SleepyMoon expression="asleep" />
      <Nightcap x={-28} y={-64} rotation={14} scale={0.8} isMirrored />
      <Cloud x={34} y={78} scale={0.42} color="#DCCBFF" />
    </Sticker>
  ),
  snowman: (
    <Sticker bounds="-102 -238 204 252">
      <ShadedOval y={-6} rx={96} ry={20} fill={COLORS.sky} />
      <Snowman expression="happy" />
    </Sticker>
  ),
  'longest-scarf': (
    <Sticker bounds="-116 -212 250 226">
      <LongestScarf />
    </Sticker>
  ),
  telescope: (
    <Sticker bounds="-98 -214 198 214">
      <Telescope expression="wink" />
      <GoldStar x={-58} y={-190} scale={0.26} rotation={-12} />
      <Twinkles points="46,-78 -52,-50" />
    </Sticker>
  ),
  'snow-globe': (
    <Sticker bounds="-132 -246 258 248">
      <SnowGlobe />
    </Sticker>
  ),
  'wishing-star': (
    <Sticker bounds="-258 -140 386 342">
      <CrownedWishingStar />
    </Sticker>
  ),
  'skating-penguin': (
    <Sticker bounds="-236 -460 508 536">
      <SkatingPenguin />
    </Sticker>
  ),
};
