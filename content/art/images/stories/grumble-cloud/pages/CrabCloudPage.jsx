import { Crab } from '../../../../props/Crab.jsx';
import { GrumbleCloud } from '../../../../props/GrumbleCloud.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish } from '../cast.jsx';
import { CrabCastle, SandSpray, SandTower } from '../castles.jsx';
import { PALETTE } from '../palette.js';
import { BeachUmbrella, LightningBolt } from '../weather.jsx';

const LEANING_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: 4,
  headTurn: 0.65,
  rightHand: { x: 140, y: -130, bend: 16 },
};

export function CrabCloudPage() {
  return (
    <>
      <Beach
        weather="sunset"
        horizonY={500}
        shore={[560, 555, 565, 555, 560]}
        sun={{ x: 1030, y: 230, scale: 0.8, hasRays: false }}
      />
      <Hill ridge={[600, 610, 620, 600, 590]} color="#A5CF9A" />
      <Hill ridge={[690, 660, 650, 632, 630]} color="#FFEFD2" bottomColor="#FFD5A5" />
      <CrabCastle x={1050} y={660} scale={0.8} hasFallenTower />
      <CastShadow x={990} y={795} radius={130} />
      <SandTower x={1100} y={748} height={150} rotation={-86} scale={1.15} color="#EB9C38" />
      <SandSpray area={[1100, 730, 60, 80]} count={8} />
      <MotionLines
        d="M965 570Q905 590 898 664M945 542Q885 560 870 626"
        color={PALETTE.doorway}
        width={6}
      />
      <Bruno
        x={205}
        y={880}
        scale={1.85}
        pose={LEANING_POSE}
        expression={{ base: 'calm', brows: 'raised' }}
        gaze={[1, 0.8]}
        heldRight={<BeachUmbrella shaftLength={370} rotation={20} scale={0.52} />}
      />
      <CastShadow x={680} y={790} radius={160} />
      <Crab x={680} y={792} scale={1.55} rotation={-4} expression="grumpy" />
      <LightningBolt x={674} y={510} scale={0.3} />
      <GrumbleCloud x={672} y={516} scale={0.75} color={PALETTE.cloud} />
      <EmphasisLines x={560} y={795} rotation={-120} scale={0.5} color={PALETTE.castleShade} />
      <EmphasisLines x={800} y={790} rotation={130} scale={0.5} color={PALETTE.castleShade} />
      <PurpleStarfish x={1050} y={456} rotation={-10} expression="surprised" />
      <DuneGrass color="#4F9A9A" scale={0.6} />
    </>
  );
}
