import { Crab } from '../../../../props/Crab.jsx';
import { Seashell } from '../../../../props/Seashell.jsx';
import { Fence } from '../../../../scenery/Fence.jsx';
import { Grass } from '../../../../scenery/Grass.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish, Ripple } from '../cast.jsx';
import { CastleFlag, CrabCastle, SandLump } from '../castles.jsx';
import { BeachHut, Breaker, Headland } from '../landmarks.jsx';

const PATTING_POSE = {
  lean: 8,
  headTilt: -14,
  headTurn: 0.7,
  bodyTurn: 0.6,
  leftHand: { x: -82, y: -82, bend: -30 },
  rightHand: { x: 150, y: -112, bend: 10, gesture: 'spread' },
  leftFoot: { x: -48 },
};
const DECORATING_POSE = {
  base: 'reach',
  headTilt: -12,
  rightHand: { x: 156, y: -100, bend: 0, gesture: 'closed' },
  leftHand: { x: -130, y: -190, bend: 14, gesture: 'open' },
};

export function NewCastlePage() {
  return (
    <>
      <Beach
        weather="clearing"
        horizonY={200}
        shore={[330, 300, 275, 280, 300]}
        sun={{ x: 200, y: 70, scale: 0.6 }}
      >
        <Headland x={1040} y={225} scale={0.55} />
        <Breaker x={730} y={245} scale={0.22} expression="surprised" isMirrored />
      </Beach>
      <CastleFlag x={850} y={314} rotation={38} scale={0.24} />
      <SandLump x={850} y={340} scale={0.2} />
      <BeachHut x={1030} y={430} scale={0.48} color="#00BFA6" />
      <BeachHut x={1135} y={455} scale={0.56} color="#FF8FB1" />
      <Hill ridge={[500, 540, 580, 560, 520]} color="#8FDB8A" />
      <Fence x={-10} y={560} scale={0.8} postCount={4} rotation={5} />
      <Grass area={[0, 580, 1200, 90]} count={20} />
      <Hill ridge={[720, 660, 640, 655, 710]} color="#FFF0C2" bottomColor="#FFD78A" />
      <CrabCastle x={620} y={780} scale={1.08} />
      <Crab x={620} y={492} scale={0.9} expression="joy" />
      <Twinkles points="500,330 740,350 620,310" scale={1.2} />
      <Bruno x={275} y={800} scale={1.35} pose={PATTING_POSE} gaze={[1, -0.2]} />
      <Ripple
        x={975}
        y={800}
        scale={1.12}
        pose={DECORATING_POSE}
        expression="joy"
        heldRight={<Seashell x={14} y={2} scale={0.32} rotation={20} />}
        isMirrored
      />
      <PurpleStarfish x={740} y={800} rotation={12} expression="joy" />
      <DuneGrass scale={0.75} />
    </>
  );
}
