import { Dragonfly } from '../../../../props/Dragonfly.jsx';
import { Goldfish } from '../../../../props/Goldfish.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { PinkLily, BigLilyPad } from '../landmarks.jsx';
import { DAYLIGHT } from '../palette.js';
import { Pond, Reeds, WillowCurtain } from '../Pond.jsx';
import { Foam, LeapTrail, SplashCrown } from '../splashes.jsx';

const CANNONBALL_POSE = {
  base: 'sit',
  leftHand: { x: -66, y: -62, bend: -26, layer: 'front' },
  rightHand: { x: 66, y: -62, bend: -26, layer: 'front' },
  leftFoot: { x: -38, y: -4, bend: 30, rotation: -14 },
  rightFoot: { x: 38, y: -4, bend: 30, rotation: 14 },
};

export function CannonballPage() {
  return (
    <>
      <Pond daylight={DAYLIGHT.sunset} horizonY={480} panX={300}>
        <Sun x={180} y={380} scale={1.2} hasRays={false} color="#FFF0A0" />
        <Cloud x={760} y={110} variant={1} color="#FFD0D6" />
      </Pond>
      <Glow x={180} y={540} radius={260} radiusY={80} color="#FFF6C4" opacity={0.9} />
      <BigLilyPad x={130} y={670} scale={0.8}>
        <PinkLily x={50} y={-4} />
      </BigLilyPad>
      <LeapTrail d="M230 510C240 250 380 160 530 220" />
      <SplashCrown x={660} y={740} scale={1.25} />
      <Pip x={625} y={685} scale={1.45} rotation={12} pose={CANNONBALL_POSE} expression="laugh" />
      <Foam x={660} y={750} scale={1.15} />
      <Goldfish x={990} y={750} scale={0.95} rotation={32} expression="joy" isMirrored />
      <Dragonfly x={1030} y={350} scale={0.8} rotation={-18} expression="joy" />
      <SailingLadybug x={335} y={768} rotation={-14} expression="joy" />
      <Twinkles points="440,850 980,810 120,520 1110,540 840,860" color="#FFF6C4" />
      <WillowCurtain color="#3C8F7F" scale={0.9} />
      <Reeds x={1220} y={950} scale={0.8} isMirrored />
    </>
  );
}
