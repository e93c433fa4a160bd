import { Crab } from '../../../../props/Crab.jsx';
import { GrumbleCloud } from '../../../../props/GrumbleCloud.jsx';
import { Seashell } from '../../../../props/Seashell.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Water } from '../../../../scenery/Water.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish } from '../cast.jsx';
import { CastleFlag, SandLump, SandTower } from '../castles.jsx';
import { Breaker, Headland } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';

const STIFF_POSE = {
  headTurn: -0.35,
  leftHand: { x: -100, y: -72, bend: 0 },
  rightHand: { x: 100, y: -72, bend: 0 },
  leftFoot: { x: -32 },
  rightFoot: { x: 32 },
};
const BACKWASH = 'M0 560H330Q420 610 560 640C740 680 720 790 520 800Q380 850 220 820Q90 850 0 830Z';

export function LumpPage() {
  return (
    <>
      <Beach weather="dull" horizonY={460} shore={[700, 640, 590, 570, 560]}>
        <Headland x={1110} y={480} scale={0.55} />
      </Beach>
      <StrokedPath d={BACKWASH} color="#FFFFFF" width={30} strokeDasharray="20 24" />
      <Water area={[0, 560, 700, 290]} outline={BACKWASH} colors={['#58CBD6', '#B4F0E4']} />
      <DistantBirds area={[480, 100, 200, 100]} />
      <Breaker x={250} y={565} scale={1.1} expression="guilty" />

      <CastleFlag x={450} y={612} rotation={38} scale={1.05} />
      <SandLump x={450} y={745} />
      <SandTower x={330} y={752} height={70} rotation={-52} scale={0.8} color="#DE9F4E" />
      <Seashell x={560} y={730} scale={0.26} rotation={50} color="#6FEBD6" />
      <PurpleStarfish x={400} y={660} rotation={-24} expression="surprised" />
      <Bruno x={850} y={815} scale={1.42} pose={STIFF_POSE} expression="angry" gaze={[-1, 0.6]} />
      <GrumbleCloud x={850} y={268} scale={0.72} color={PALETTE.cloud} />

      <Crab x={1085} y={700} scale={0.42} expression="surprised" />
      <DuneGrass scale={0.8} color="#2A9A8A" />
    </>
  );
}
