import { Crab } from '../../../../props/Crab.jsx';
import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { Sailboat } from '../../../../props/Sailboat.jsx';
import { SandBucket } from '../../../../props/SandBucket.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish } from '../cast.jsx';
import { CastleFlag, GrandCastle } from '../castles.jsx';
import { Headland } from '../landmarks.jsx';

const PLANTING_POSE = {
  base: 'reach',
  lean: 10,
  headTilt: -16,
  leftHand: { x: -124, y: -170, bend: 12, gesture: 'open' },
  rightHand: { x: 210, y: -240, bend: 22, gesture: 'closed' },
};

export function CastlePage() {
  return (
    <>
      <Beach
        weather="sunny"
        horizonY={430}
        shore={[560, 585, 570, 600, 590]}
        sun={{ x: 130, y: 150, scale: 0.9 }}
      >
        <Headland x={1030} y={470} scale={0.92} />
        <Sailboat x={130} y={470} scale={0.36} />
      </Beach>
      <Cloud x={720} y={100} scale={0.8} variant={1} />
      <DistantBirds area={[780, 150, 180, 90]} />
      <Glow x={700} y={520} radius={380} color="#FFFBE0" opacity={0.7} />
      <Bruno
        x={375}
        y={755}
        scale={1.45}
        pose={PLANTING_POSE}
        expression={{ base: 'happy', brows: 'raised', mouth: 'laugh' }}
        gaze={[1, -0.3]}
        heldRight={<CastleFlag y={36} />}
      />
      <GrandCastle x={680} y={795} />
      <Twinkles points="800,470 880,560 850,380" color="#FFFFFF" scale={1.3} />
      <CastShadow x={1088} y={688} radius={58} />
      <CastShadow x={1025} y={776} radius={72} />
      <SandBucket x={1085} y={690} scale={0.8} />
      <Crab x={1025} y={780} scale={0.7} rotation={-8} />
      <GlossyHeart x={965} y={625} scale={0.24} rotation={-14} />
      <PurpleStarfish x={180} y={715} rotation={-14} />
      <DuneGrass scale={0.8} />
    </>
  );
}
