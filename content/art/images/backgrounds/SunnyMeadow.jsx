import { Bumblebee } from '../../props/Bumblebee.jsx';
import { Butterfly } from '../../props/Butterfly.jsx';
import { HotAirBalloon } from '../../props/HotAirBalloon.jsx';
import { Ladybug } from '../../props/Ladybug.jsx';
import { Snail } from '../../props/Snail.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Bush } from '../../scenery/Bush.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Fence } from '../../scenery/Fence.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { ForegroundLeaves } from '../../scenery/ForegroundLeaves.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PoplarTree } from '../../scenery/PoplarTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StumpHouse } from '../../scenery/StumpHouse.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';

function DistantLandscape() {
  return (
    <>
      <Sky horizonY={820} />
      <Sun x={950} y={390} scale={1.05} />
      <Cloud x={1110} y={490} scale={0.8} variant={1} />
      <Cloud x={620} y={230} scale={0.85} />
      <Cloud x={150} y={400} scale={0.7} variant={2} opacity={0.9} />
      <Cloud x={540} y={560} scale={0.55} variant={1} opacity={0.8} />
      <HotAirBalloon x={370} y={500} scale={0.42} />
      <DistantBirds area={[640, 380, 150, 90]} scaleRange={[0.5, 0.8]} />
      <Mountain x={480} y={880} scale={0.8} color="#B4CDF5" />
      <Mountain x={770} y={880} scale={0.62} color="#C0D9F5" />
      <TreeLine y={880} color="#8FD8C0" scale={0.7} />
      <Hill
        ridge={[830, 860, 900, 870, 820]}
        color="#B8EC92"
        bottomColor="#7CD488"
        bottomY={1040}
      />
      <Cottage x={290} y={935} scale={0.32} />

      <PoplarTree x={375} y={925} scale={0.36} />
      <PoplarTree x={800} y={935} scale={0.42} color="#5CCB8C" />
      <Scatter area={[380, 915, 440, 50]} count={22}>
        <circle r={3.5} fill="#FFFFFF" />
      </Scatter>
      <OakTree x={1170} y={960} scale={0.92} color="#FFA3C4" fruitColor="#FFFFFF" seed={7} />
    </>
  );
}

export function SunnyMeadow() {
  return (
    <>
      <DistantLandscape />
      <Hill
        ridge={[990, 965, 990, 975, 950]}
        color="#93E27F"
        bottomColor="#45C27A"
        bottomY={1500}
      />
      <Clearing x={600} y={1240} />
      <Fence x={-10} y={1010} scale={0.62} postCount={11} />
      <OakTree x={100} y={1080} scale={1.22} fruitColor="#FF5A76" />
      <Songbird x={150} y={526} scale={0.55} color={COLORS.gold} />
      <StumpHouse x={1010} y={1030} scale={0.88} />
      {[
        [1000, 1072, 40],
        [966, 1106, 44],
        [912, 1140, 48],
      ].map(([x, y, radius]) => (
        <ShadedOval key={x} x={x} y={y} rx={radius} ry={radius * 0.3} fill="#FBEBC0" />
      ))}
      <Grass area={[0, 1090, 280, 300]} count={9} />
      <Grass area={[940, 1160, 260, 240]} count={7} seed={4} />
      <Grass area={[300, 1010, 540, 90]} count={7} color="#62C873" scaleRange={[0.5, 0.7]} />
      <Grass area={[260, 1400, 700, 90]} count={10} color="#2FA56E" />
      <Bush x={1190} y={1130} scale={0.85} berryColor="#FFFFFF" />
      <FlowerPatch area={[50, 1150, 190, 130]} count={6} />
      <Toadstool x={1050} y={1270} scale={0.95} />
      <Toadstool x={982} y={1290} scale={0.55} color="#FFB733" rotation={-8} />
      <Ladybug x={1050} y={1165} scale={0.26} isMirrored />
      <Butterfly x={250} y={1130} scale={0.34} rotation={18} />
      <Snail x={410} y={1440} scale={0.38} />
      <Bumblebee x={1100} y={590} scale={0.3} isMirrored />
      <Canopy x={-30} y={-10} color="#35B879" fruitColor="#FFFFFF" />
      <Canopy x={1260} y={-40} scale={0.8} color="#4CC46E" seed={5} isMirrored />
      <ForegroundLeaves x={-10} y={1520} scale={0.9} color="#1FA073" />
      <ForegroundLeaves x={1215} y={1530} scale={0.85} color="#1FA073" isMirrored />
      <FlowerPatch area={[90, 1450, 220, 80]} count={4} scaleRange={[1, 1.3]} seed={3} />
      <FlowerPatch area={[840, 1440, 220, 80]} count={5} scaleRange={[1, 1.3]} seed={8} />
    </>
  );
}
