import { Acorn } from '../../../props/Acorn.jsx';
import { Firefly } from '../../../props/Firefly.jsx';
import { GrassMound } from '../../../props/GrassMound.jsx';
import { Ladybug } from '../../../props/Ladybug.jsx';
import { Lantern } from '../../../props/Lantern.jsx';
import { PlumpLeaf } from '../../../props/PlumpLeaf.jsx';
import { Snail } from '../../../props/Snail.jsx';
import { Sprout } from '../../../props/Sprout.jsx';
import { StumpHouse } from '../../../scenery/StumpHouse.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { SleepyBear } from './SleepyBear.jsx';
import { SmilingPine } from './SmilingPine.jsx';
import { SmilingToadstool } from './SmilingToadstool.jsx';
import { Treehouse } from './Treehouse.jsx';

export const FOREST_FRIENDS = {
  toadstool: (
    <Sticker bounds="-100 -184 200 204">
      <SmilingToadstool />
    </Sticker>
  ),
  acorn: (
    <Sticker bounds="-58 -200 164 200">
      <Transform rotation={12}>
        <PlumpLeaf y={-166} rotation={58} scale={0.95} />
        <Acorn expression="wink" />
      </Transform>
    </Sticker>
  ),
  'pine-tree': (
    <Sticker bounds="-98 -224 198 228">
      <SmilingPine />
    </Sticker>
  ),
  ladybug: (
    <Sticker bounds="-120 -152 242 198">
      <g transform="translate(-122 6) scale(1 0.55)">
        <PlumpLeaf rotation={88} scale={3.05} />
      </g>
      <Ladybug rotation={-3} />
    </Sticker>
  ),
  snail: (
    <Sticker bounds="-110 -196 220 196">
      <Sprout x={-36} y={-142} scale={0.42} rotation={-10} />
      <Snail />
    </Sticker>
  ),
  'glow-lantern': (
    <Sticker bounds="-104 -200 190 206">
      <Transform rotation={-7}>
        <Symmetric>
          <StrokedPath d="M72-76H92M68-108L84-118M68-44L84-34" color={COLORS.gold} width={9} />
        </Symmetric>
        <Lantern expression="joy" />
      </Transform>
      <Twinkles points="46,-176 -78,-154" />
    </Sticker>
  ),
  firefly: (
    <Sticker bounds="-112 -192 212 200">
      <Firefly />
      <Twinkles points="34,-8 -102,-84 -62,-166" />
    </Sticker>
  ),
  'stump-house': (
    <Sticker bounds="-224 -422 460 476">
      <GrassMound scale={2.3} x={6} y={4} />
      <StumpHouse />
      <Twinkles points="-172,-380 190,-340 184,-140 -176,-140" scale={1.8} />
    </Sticker>
  ),
  treehouse: (
    <Sticker bounds="-140 -264 278 288">
      <Treehouse />
    </Sticker>
  ),
  'sleepy-bear': (
    <Sticker bounds="-274 -470 568 564">
      <SleepyBear />
    </Sticker>
  ),
};
