import { GardenWindmill } from '../../props/GardenWindmill.jsx';
import { PaperBoat } from '../../props/PaperBoat.jsx';
import { Snail } from '../../props/Snail.jsx';
import { Bunting } from '../../scenery/Bunting.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { Cattails } from '../../scenery/Cattails.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Fence } from '../../scenery/Fence.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { Footpath } from '../../scenery/Footpath.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { LilyPad } from '../../scenery/LilyPad.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PoplarTree } from '../../scenery/PoplarTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StumpHouse } from '../../scenery/StumpHouse.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Water } from '../../scenery/Water.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';

const STREAM =
  'M0 1180C300 1130 420 1230 700 1210S1000 1150 1200 1170V1250C1000 1230 900 1310 680 1310S260 1240 0 1280Z';

function UpperVillage() {
  return (
    <>
      <Mountain x={380} y={640} scale={0.85} color="#B4CDF5" />
      <Mountain x={760} y={640} scale={0.65} color="#C0D9F5" />
      <TreeLine y={640} color="#8FD8C0" scale={0.7} />
      <Hill ridge={[600, 630, 650, 610, 590]} color="#C2EE9C" bottomColor="#8ADB90" bottomY={860} />
      <GardenWindmill x={900} y={660} scale={0.85} />
      <Cottage x={310} y={700} scale={0.42} roofColor="#FF8A6B" />
      <StumpHouse x={640} y={740} scale={0.4} roofColor="#FFB733" />
      {[
        [170, 690],
        [440, 705],
        [780, 715],
        [1040, 680],
      ].map(([x, y]) => (
        <PoplarTree key={x} x={x} y={y} scale={0.42} color="#4CC496" />
      ))}
    </>
  );
}

export function Village() {
  return (
    <>
      <Sky />
      <Sun x={980} y={290} />
      <Cloud x={1100} y={380} variant={1} scale={0.7} />
      <Cloud x={150} y={380} scale={0.7} />
      <DistantBirds area={[560, 300, 200, 80]} />
      <UpperVillage />
      <Hill
        ridge={[820, 770, 742, 770, 810]}
        color="#9CE584"
        bottomColor="#45C27A"
        bottomY={1500}
      />
      <Grass area={[0, 820, 1200, 660]} count={50} />
      <Footpath x={640} y={745} scale={0.86} />
      <OakTree x={60} y={980} scale={0.95} fruitColor="#FF5A76" />
      <OakTree x={1150} y={960} scale={0.9} color="#FFA3C4" fruitColor="#FFFFFF" />
      <Bunting start={[290, 800]} end={[920, 830]} count={11} scale={0.75} />
      <Fence x={1100} y={1060} scale={0.55} postCount={4} />
      <StumpHouse x={220} y={1080} scale={0.82} />
      <Cottage x={980} y={1070} scale={0.85} />
      <Water area={[0, 1150, 1200, 170]} outline={STREAM} />
      {[
        [560, 1232],
        [600, 1268],
        [570, 1304],
      ].map(([x, y]) => (
        <ShadedOval key={y} x={x} y={y} rx={56} ry={18} fill="#E6DFF2" />
      ))}
      <PaperBoat x={850} y={1256} scale={0.4} />
      <LilyPad x={230} y={1220} scale={0.6} flowerColor={COLORS.pink} />
      <Cattails x={1090} y={1290} scale={0.6} />
      <FlowerPatch area={[780, 1110, 380, 30]} scaleRange={[0.45, 0.6]} />
      <Toadstool x={330} y={1420} />
      <Snail x={860} y={1370} scale={0.42} isMirrored />
      <Canopy x={-40} y={-30} scale={0.8} color="#35B879" />
      <Canopy x={1250} y={-50} scale={0.7} color="#4CC46E" seed={5} isMirrored />
      <CornerLeaves height={1500} scale={0.95} />
      <FlowerPatch area={[380, 1470, 460, 40]} count={6} scaleRange={[0.9, 1.2]} />
    </>
  );
}
