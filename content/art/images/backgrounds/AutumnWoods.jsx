import { Acorn } from '../../props/Acorn.jsx';
import { Snail } from '../../props/Snail.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { BirchTree } from '../../scenery/BirchTree.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { FallingLeaves } from '../../scenery/FallingLeaves.jsx';
import { ForegroundLeaves } from '../../scenery/ForegroundLeaves.jsx';
import { FramingTrunk } from '../../scenery/FramingTrunk.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { LightRays } from '../../scenery/LightRays.jsx';
import { Log } from '../../scenery/Log.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PoplarTree } from '../../scenery/PoplarTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Pumpkin } from '../foods/fruits.jsx';

function DistantLandscape() {
  return (
    <>
      <Sky colors={['#FFB98A', '#FFDFA3', '#FFF6D1']} horizonY={820} />
      <Sun x={480} y={430} hasRays={false} color="#FFEFA8" glowRadius={480} />
      <Cloud x={760} y={400} variant={1} scale={0.7} color="#FFF6E6" opacity={0.8} />
      <DistantBirds area={[600, 240, 220, 90]} count={5} color="#C9705C" scaleRange={[0.4, 0.7]} />
      <TreeLine y={830} color="#F7BE8C" scale={1.3} seed={6} />
      <TreeLine y={900} color="#F0A070" scale={0.9} seed={2} />
      <Hill
        ridge={[880, 900, 915, 890, 870]}
        color="#F5CF70"
        bottomColor="#E8A64D"
        bottomY={1040}
      />
      <PoplarTree x={390} y={935} scale={0.6} color="#E8684A" />
      <PoplarTree x={800} y={930} scale={0.5} color="#C9B83F" />
      <BirchTree x={260} y={965} scale={0.95} color="#FFC233" />
      <OakTree x={1090} y={950} scale={1.15} color="#F0603F" seed={3} />
    </>
  );
}

export function AutumnWoods() {
  return (
    <>
      <DistantLandscape />
      <Hill
        ridge={[970, 990, 985, 975, 990]}
        color="#F2B654"
        bottomColor="#D9793D"
        bottomY={1500}
      />
      <Clearing x={600} y={1240} color="#FFE69E" />
      <Cottage x={990} y={1030} scale={0.74} roofColor="#2FA5A0" doorColor="#D9483F" />
      <LightRays x={480} y={430} rotation={-12} opacity={0.3} />
      <Grass area={[0, 1040, 1200, 440]} color="#C9822E" count={20} />
      <FallingLeaves area={[0, 1370, 1200, 130]} count={30} seed={4} />
      <FramingTrunk scale={1.3} y={-10} color="#96552F" />
      <Songbird x={60} y={612} scale={0.52} color="#B97A4E" breastColor="#FF8A3D" />
      <Canopy scale={1.25} color="#F5822E" />
      <Canopy x={1220} color="#FFB52E" seed={4} isMirrored />
      <Log x={1110} y={1180} scale={0.85} mossColor="#B5BF45" />
      <Toadstool x={1090} y={1108} scale={0.5} />
      <Acorn x={1010} y={1280} scale={0.3} rotation={-50} />
      <Acorn x={1050} y={1290} scale={0.36} rotation={20} />
      <Snail x={1030} y={1106} scale={0.28} isMirrored />
      <CastShadow x={160} y={1256} radius={120} />
      <Transform x={130} y={1256} scale={0.85}>
        <Pumpkin />
      </Transform>
      <Transform x={230} y={1276} scale={0.45}>
        <Pumpkin />
      </Transform>
      <FallingLeaves area={[150, 330, 200, 620]} count={5} />
      <FallingLeaves area={[820, 250, 320, 300]} count={5} seed={7} />
      <ForegroundLeaves y={1530} scale={0.85} color="#B8432F" />
      <ForegroundLeaves x={1200} y={1520} color="#B8432F" isMirrored />
    </>
  );
}
