import { BerryBasket } from '../../../props/BerryBasket.jsx';
import { Bumblebee } from '../../../props/Bumblebee.jsx';
import { Butterfly } from '../../../props/Butterfly.jsx';
import { Droplet } from '../../../props/Droplet.jsx';
import { GardenWindmill } from '../../../props/GardenWindmill.jsx';
import { GrassMound } from '../../../props/GrassMound.jsx';
import { PatchworkKite } from '../../../props/PatchworkKite.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { WateringCan } from '../../../props/WateringCan.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { DetectiveOwl } from './DetectiveOwl.jsx';
import { MoonlitFlower } from './MoonlitFlower.jsx';
import { PottedSprout } from './PottedSprout.jsx';
import { Sunflower } from './Sunflower.jsx';

export const GARDEN_PICNIC = {
  'little-sprout': (
    <Sticker bounds="-72 -230 148 230">
      <PottedSprout />
    </Sticker>
  ),
  'watering-can': (
    <Sticker bounds="-94 -156 254 168">
      <Transform rotation={14}>
        <WateringCan expression="grin" />
        <SmallBlossom x={-40} y={-126} scale={1.1} />
      </Transform>
      <Droplet x={150} y={-30} scale={0.7} />
      <Droplet x={120} y={-14} scale={0.6} />
      <Droplet x={144} y={12} scale={0.6} />
    </Sticker>
  ),
  'berry-basket': (
    <Sticker bounds="-96 -194 182 198">
      <BerryBasket expression="joy" rotation={-5} />
    </Sticker>
  ),
  bumblebee: (
    <Sticker bounds="-110 -188 180 194">
      <Bumblebee rotation={-10} />
    </Sticker>
  ),
  sunflower: (
    <Sticker bounds="-84 -222 176 228">
      <Sunflower />
    </Sticker>
  ),
  'patchwork-kite': (
    <Sticker bounds="-112 -200 232 240">
      <PatchworkKite expression="grin" rotation={22} />
      <Twinkles points="-40,-184 96,-30" />
    </Sticker>
  ),
  windmill: (
    <Sticker bounds="-110 -242 214 264">
      <GrassMound />
      <GardenWindmill expression="grin" />
      <SmallBlossom x={-72} y={-6} scale={0.7} />
      <SmallBlossom x={72} y={-4} scale={0.6} color={COLORS.purple} />
      <Twinkles points="-94,-152 94,-148" />
    </Sticker>
  ),
  butterfly: (
    <Sticker bounds="-134 -218 222 246">
      <Butterfly rotation={-10} expression="grin" />
      <Twinkles points="44,-202 -112,-44 4,14" />
    </Sticker>
  ),
  moonflower: (
    <Sticker bounds="-140 -302 276 314">
      <MoonlitFlower />
    </Sticker>
  ),
  'detective-owl': (
    <Sticker bounds="-218 -450 474 490">
      <DetectiveOwl />
    </Sticker>
  ),
};
