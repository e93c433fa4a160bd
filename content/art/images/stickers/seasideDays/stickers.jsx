import { BeachBall } from '../../../props/BeachBall.jsx';
import { Crab } from '../../../props/Crab.jsx';
import { Droplet } from '../../../props/Droplet.jsx';
import { GlossyHeart } from '../../../props/GlossyHeart.jsx';
import { GrumbleCloud } from '../../../props/GrumbleCloud.jsx';
import { SandBucket } from '../../../props/SandBucket.jsx';
import { Sandcastle } from '../../../props/Sandcastle.jsx';
import { Seashell } from '../../../props/Seashell.jsx';
import { Starfish } from '../../../props/Starfish.jsx';
import { StripedLighthouse } from '../../../props/StripedLighthouse.jsx';
import { WaveBand } from '../../../props/WaveBand.jsx';
import { EmbossedPath } from '../../../shared/EmbossedPath.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { PearlWhale } from './PearlWhale.jsx';
import { SurfingOtter } from './SurfingOtter.jsx';

export const SEASIDE_DAYS = {
  seashell: (
    <Sticker bounds="-112 -178 198 182">
      <Seashell expression="happy" rotation={-8} />
    </Sticker>
  ),
  'sand-bucket': (
    <Sticker bounds="-102 -218 206 228">
      <SandBucket expression="grin" rotation={-5} />
      <Starfish x={62} y={8} scale={0.34} rotation={10} />
    </Sticker>
  ),
  starfish: (
    <Sticker bounds="-102 -194 204 194">
      <Starfish expression="joy" />
    </Sticker>
  ),
  'beach-ball': (
    <Sticker bounds="-120 -190 240 212">
      <BeachBall expression="grin" />
      <WaveBand y={-12} scale={0.95} />
      <Symmetric>
        <Droplet x={116} y={-62} rotation={-150} scale={0.65} />
      </Symmetric>
    </Sticker>
  ),
  'little-crab': (
    <Sticker bounds="-126 -174 220 182">
      <Crab rotation={-8} />
      <GlossyHeart x={-20} y={-140} scale={0.22} rotation={-8} />
    </Sticker>
  ),
  sandcastle: (
    <Sticker bounds="-114 -224 228 224">
      <Sandcastle expression="grin" />
      <Twinkles points="-72,-166 78,-158" />
    </Sticker>
  ),
  lighthouse: (
    <Sticker bounds="-114 -236 228 286">
      <Symmetric>
        <path d="M20-180L108-208Q120-176 108-144L20-170Z" fill={COLORS.lemon} />
      </Symmetric>
      <ShadedOval y={6} rx={80} ry={24} fill="#9C9BD6" />
      <StripedLighthouse expression="grin" />
      <WaveBand y={18} scale={0.92} />
      <Twinkles points="-82,-92 80,-70" />
    </Sticker>
  ),
  'grumble-cloud': (
    <Sticker bounds="-110 -140 220 216">
      <EmbossedPath d="M-12-10H26L14 20H34L-12 76L-2 38H-24Z" depth={5} />
      <GrumbleCloud />
      <Droplet x={-76} y={42} scale={0.9} />
      <Droplet x={-44} y={52} />
      <Droplet x={64} y={54} />
      <Twinkles points="92,-122 -100,-112" />
    </Sticker>
  ),
  'pearl-whale': (
    <Sticker bounds="-150 -264 306 310">
      <PearlWhale />
    </Sticker>
  ),
  'surfing-otter': (
    <Sticker bounds="-268 -416 558 516">
      <SurfingOtter />
    </Sticker>
  ),
};
