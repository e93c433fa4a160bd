import { Dragonfly } from '../../../../props/Dragonfly.jsx';
import { Goldfish } from '../../../../props/Goldfish.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { PinkLily, BigLilyPad, JumpingStone } from '../landmarks.jsx';
import { DAYLIGHT, PALETTE } from '../palette.js';
import { Pond, Reeds, WillowCurtain } from '../Pond.jsx';
import { LeapTrail, SplashCrown } from '../splashes.jsx';

const LEAP = 'M130 560C200 60 520 60 700 330';
const LANDING_POSE = {
  base: 'jump',
  leftHand: { x: -172, y: -300, bend: 20 },
  rightHand: { x: 160, y: -316, bend: 24 },
  leftFoot: { x: -112, y: -70, bend: 18, rotation: -30 },
  rightFoot: { x: 100, y: -66, bend: 18, rotation: -10 },
};

export function TriumphPage() {
  return (
    <>
      <Pond daylight={DAYLIGHT.golden} horizonY={540} panX={-20}>
        <Sunburst x={790} y={370} opacity={0.26} />
        <Glow x={790} y={370} radius={420} color="#FFF3A0" opacity={1} />
        <Cloud x={110} y={150} scale={0.7} />
        <Cloud x={1130} y={310} variant={2} scale={0.8} />
      </Pond>
      <StrokedPath d={LEAP} color={PALETTE.foam} width={38} opacity={0.6} />
      <LeapTrail d={LEAP} color="#FF8A3D" width={14} />
      <JumpingStone x={130} y={572} scale={0.36} />
      <Ripples x={265} y={635} scale={0.5} />
      <Dragonfly x={360} y={420} scale={0.75} rotation={18} expression="joy" />
      <SplashCrown x={350} y={740} scale={0.28} />
      <Goldfish x={410} y={690} scale={0.85} rotation={-42} expression="grin" />
      <BigLilyPad x={850} y={755} scale={1.15}>
        <CastShadow x={-80} y={-6} radius={110} />
        <PinkLily x={175} y={-4} scale={0.8} />
      </BigLilyPad>
      <Pip x={750} y={700} scale={1.25} rotation={9} pose={LANDING_POSE} expression="joy" />
      <Twinkles
        points="1050,220 500,330 1040,480 620,130 960,130"
        color={PALETTE.sunshine}
        scale={1.5}
      />
      <SailingLadybug x={190} y={750} expression="joy" />
      <Reeds x={-20} y={950} scale={0.8} />
      <WillowCurtain x={1260} y={-30} scale={0.75} isMirrored />
    </>
  );
}
