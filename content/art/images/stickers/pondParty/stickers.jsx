import { Dragonfly } from '../../../props/Dragonfly.jsx';
import { Droplet } from '../../../props/Droplet.jsx';
import { Goldfish } from '../../../props/Goldfish.jsx';
import { PaperBoat } from '../../../props/PaperBoat.jsx';
import { RainBoot } from '../../../props/RainBoot.jsx';
import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { Umbrella } from '../../../props/Umbrella.jsx';
import { WaveBand } from '../../../props/WaveBand.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { CattailTrio } from './CattailTrio.jsx';
import { HappyHop } from './HappyHop.jsx';
import { RainbowSwan } from './RainbowSwan.jsx';
import { SmilingLilyPad } from './SmilingLilyPad.jsx';
import { Tadpole } from './Tadpole.jsx';

export const POND_PARTY = {
  'lily-pad': (
    <Sticker bounds="-116 -110 232 188">
      <SmilingLilyPad />
    </Sticker>
  ),
  tadpole: (
    <Sticker bounds="-116 -116 224 160">
      <Tadpole />
    </Sticker>
  ),
  'paper-boat': (
    <Sticker bounds="-118 -182 228 220">
      <PaperBoat expression="grin" rotation={-5} />
      <WaveBand y={2} />
    </Sticker>
  ),
  'rain-boots': (
    <Sticker bounds="-140 -212 284 236">
      <ShadedOval y={-2} rx={140} ry={26} fill={COLORS.sky} />
      <RainBoot x={-52} rotation={4} y={-6} isMirrored expression="happy" />
      <RainBoot x={54} y={-14} rotation={8} expression="joy" />
      <Droplet x={-122} y={-84} rotation={-20} scale={0.8} />
      <Droplet x={8} y={-182} scale={0.8} />
    </Sticker>
  ),
  cattails: (
    <Sticker bounds="-106 -212 212 242">
      <CattailTrio />
    </Sticker>
  ),
  dragonfly: (
    <Sticker bounds="-76 -212 222 218">
      <Dragonfly rotation={16} expression="grin" />
      <Twinkles points="-46,-196 116,-156 54,-8" />
    </Sticker>
  ),
  goldfish: (
    <Sticker bounds="-128 -182 218 180">
      <Goldfish rotation={-10} expression="grin" />
      <SoapBubble x={72} y={-150} scale={0.28} />
      <SoapBubble x={52} y={-174} scale={0.18} />
      <Twinkles points="-66,-150 80,-24" />
    </Sticker>
  ),
  umbrella: (
    <Sticker bounds="-86 -220 230 218">
      <Umbrella rotation={12} expression="joy" />
      <Droplet x={-20} y={-56} />
      <Droplet x={46} y={-42} />
      <Twinkles points="-66,-204 134,-176" />
    </Sticker>
  ),
  'rainbow-swan': (
    <Sticker bounds="-134 -224 296 268">
      <RainbowSwan />
    </Sticker>
  ),
  'happy-hop': (
    <Sticker bounds="-270 -502 524 528">
      <HappyHop />
    </Sticker>
  ),
};
