import { Sled } from '../../props/Sled.jsx';
import { Snowman } from '../../props/Snowman.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Bush } from '../../scenery/Bush.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { LeafSprig } from '../../scenery/LeafSprig.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { PineTree } from '../../scenery/PineTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Snowfall } from '../../scenery/Snowfall.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

const SNOW_COLOR = '#FFFFFF';

function SnowyCottage(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-20} radius={300} radiusY={160} opacity={0.5} />
      <Cottage color="#F2A984" roofColor="#D9506B" doorColor="#1F9E7E" />
      <ShadedPath
        d="M-146-208Q-122-260-116-312Q0-344 116-312Q122-260 146-208Q124-186 102-214Q76-196 58-244Q30-280 0-266Q-40-276-58-236Q-80-196-102-218Q-126-186-146-208Z"
        fill={SNOW_COLOR}
        shadeOpacity={0.08}
      />
    </Transform>
  );
}

export function SnowyHill() {
  return (
    <>
      <Sky colors={['#7FA8F5', '#C2D4FF', '#FFE0EA']} horizonY={780} />
      <Sun x={330} y={470} hasRays={false} color="#FFF0B8" scale={0.9} />
      <Cloud x={880} y={300} variant={1} opacity={0.85} />
      <Cloud x={210} y={230} variant={2} opacity={0.7} />
      <Mountain x={250} y={860} scale={1.05} color="#B3BDF5" />
      <Mountain x={1020} y={860} scale={1.1} color="#B3BDF5" />
      <Mountain x={650} y={880} scale={1.3} color="#9CA8EE" />
      <TreeLine y={890} color="#A8CBE8" scale={0.7} />
      <Hill
        ridge={[830, 880, 910, 880, 850]}
        color="#F5F8FF"
        bottomColor="#C4D3F7"
        bottomY={1040}
      />
      <PineTree x={300} y={940} scale={0.5} color="#4CAFA8" snowColor={SNOW_COLOR} />
      <PineTree x={830} y={940} scale={0.45} color="#4CAFA8" snowColor={SNOW_COLOR} />
      <PineTree x={1160} y={960} scale={1.15} color="#2F9C96" snowColor={SNOW_COLOR} />
      <SnowyCottage x={1000} y={1000} scale={0.74} />
      <Hill
        ridge={[1040, 1000, 975, 1000, 1030]}
        color={SNOW_COLOR}
        bottomColor="#D3E0FC"
        bottomY={1500}
      />
      <Scatter area={[0, 1060, 1200, 380]} count={16}>
        <StrokedPath d="M-36 0Q0-12 36 0" color="#C4D3F7" width={6} />
      </Scatter>
      <PineTree x={80} y={1120} scale={1.55} color="#1F8F85" snowColor={SNOW_COLOR} />
      <CastShadow x={1050} y={1270} radius={100} />
      <Snowman x={1050} y={1275} scale={1.05} />
      <CastShadow x={170} y={1270} radius={100} />
      <Sled x={170} y={1270} scale={0.8} />
      <Songbird x={190} y={1216} scale={0.55} />
      <LeafSprig x={40} y={1520} rotation={14} color="#1F7F7A" />
      <Bush x={130} y={1490} scale={1.2} color="#2F9C96" berryColor="#FF4F5E" />
      <Bush x={1110} y={1480} scale={1.3} color="#2F9C96" berryColor="#FF4F5E" seed={4} />
      <Hill
        ridge={[1430, 1465, 1510, 1470, 1420]}
        color={SNOW_COLOR}
        bottomColor="#E6EDFF"
        bottomY={1520}
      />
      <Snowfall area={[0, 0, 1200, 1400]} count={110} />
    </>
  );
}
