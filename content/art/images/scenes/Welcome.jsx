import { Character } from '../../characters/Character.jsx';
import { HotAirBalloon } from '../../props/HotAirBalloon.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Bunting } from '../../scenery/Bunting.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { FloatingBubbles } from '../../scenery/FloatingBubbles.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StumpHouse } from '../../scenery/StumpHouse.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { COLORS } from '../../shared/propColors.js';

function Friends() {
  return (
    <>
      <Character
        species="bear"
        x={865}
        y={955}
        scale={0.9}
        pose="wave"
        expression="joy"
        headTilt={6}
        heldRight={<Toothbrush y={40} rotation={12} color={COLORS.blue} />}
      />
      <Character
        species="rabbit"
        x={335}
        y={960}
        scale={0.84}
        pose="wave"
        isMirrored
        heldRight={<Toothbrush y={40} rotation={12} color={COLORS.pink} />}
      />
      <Character
        species="fox"
        x={590}
        y={1110}
        scale={1.1}
        pose={{ base: 'wave', rightHand: { x: 138, y: -96 } }}
        neck="cozy-scarf"
        heldRight={<Toothbrush x={-8} y={40} rotation={12} color={COLORS.purple} />}
      />
      <Character
        species="frog"
        x={225}
        y={1130}
        scale={0.62}
        pose="cheer"
        expression="joy"
        heldLeft={<Toothbrush y={40} rotation={-14} color={COLORS.gold} />}
      />
      <Character species="hedgehog" x={975} y={1140} scale={0.64} pose="brush" expression="grin" />
    </>
  );
}

export function Welcome() {
  return (
    <>
      <Sky horizonY={640} />
      <Sun x={600} y={400} scale={0.9} />
      <Cloud x={740} y={440} variant={1} scale={0.6} />
      <Cloud x={230} y={300} variant={1} scale={0.6} opacity={0.8} />
      <HotAirBalloon x={900} y={380} scale={0.4} />
      <Mountain x={440} y={660} scale={0.7} color="#B4CDF5" />
      <TreeLine y={660} color="#8FD8C0" scale={0.8} />
      <Hill ridge={[620, 660, 680, 660, 620]} color="#B8EC92" bottomColor="#7CD488" bottomY={800} />
      <OakTree x={30} y={740} scale={0.95} fruitColor="#FF5A76" />
      <OakTree x={1190} y={740} scale={0.95} color="#FFA3C4" fruitColor="#FFFFFF" />
      <Hill
        ridge={[750, 745, 760, 745, 750]}
        color="#93E27F"
        bottomColor="#45C27A"
        bottomY={1200}
      />
      <Bunting start={[150, 470]} end={[1060, 480]} count={15} sag={50} scale={0.8} />
      <StumpHouse x={130} y={760} scale={0.72} />
      <Cottage x={1100} y={758} scale={0.92} />
      <Clearing x={600} y={1040} scale={1.15} />
      <Grass area={[0, 820, 1200, 370]} count={30} />
      <Friends />
      <FloatingBubbles area={[30, 800, 80, 120]} count={3} />
      <FloatingBubbles area={[1100, 820, 80, 160]} count={4} />
      <CornerLeaves height={1200} scale={0.62} />
      <FlowerPatch area={[300, 1190, 600, 30]} count={8} />
    </>
  );
}
