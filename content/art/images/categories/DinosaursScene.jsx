import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { FernPlant } from '../../scenery/FernPlant.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { PalmTree } from '../../scenery/PalmTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Volcano } from '../../scenery/Volcano.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Sauropod } from './Sauropod.jsx';

function Stegosaurus(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={170} />
      {[-56, -30, -4, 22, 46].map((rotation) => (
        <Transform key={rotation} y={-50} rotation={rotation}>
          <ShadedPath d="M-24-110L-34-160Q-20-190 0-206Q20-190 34-160L24-110Z" fill={COLORS.pink} />
        </Transform>
      ))}
      <ShadedPath
        d="M-236-130Q-170-90-126-130C-70-206 60-204 110-140C140-190 236-170 236-106C236-50 160-40 104-56L100-10Q70 10 42-8L38-40H-34L-38-8Q-66 10-96-8L-102-50Q-216-50-236-130Z"
        fill="#B58AF7"
      >
        <PolkaDots points="-60,-130 -4,-150 44,-126 -14,-100" radius={14} color="#D9C2FF" />
      </ShadedPath>
      <PropFace x={172} y={-114} scale={1.3} expression="happy" />
    </Transform>
  );
}

function Hatchling(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={66} />
      <ShadedOval y={-96} rx={48} ry={52} fill="#6FE0B5" />
      <PropFace y={-104} scale={0.95} expression="joy" />
      <ShadedPath
        d="M-58-76L-36-56L-18-72L0-54L20-72L38-56L58-76C70 26-70 26-58-76ZM-40-134Q-20-186 36-150L20-138L4-148L-10-134L-24-142Z"
        fill={COLORS.cream}
      >
        <PolkaDots points="-28,-32 14,-18 34,-40" radius={8} color={COLORS.sand} />
      </ShadedPath>
    </Transform>
  );
}

export function DinosaursScene() {
  return (
    <>
      <Sky colors={['#FFA8A0', '#FFD6A0', '#FFF5C9']} />
      <Sun x={400} y={160} hasRays={false} />
      <Cloud x={1060} y={110} variant={1} scale={0.6} color="#FFF3E6" />
      <DistantBirds area={[680, 110, 200, 100]} color="#B8678F" />
      <Mountain x={330} y={600} scale={0.7} color="#E3ADBF" snowColor="#F2C9CF" />
      <Volcano x={900} y={600} />
      <Meadow color="#C2E070" grassColor="#6FB852" treeColor="#9CCB9C">
        <PalmTree x={1130} y={640} scale={0.55} isMirrored />
      </Meadow>
      <PalmTree x={20} y={740} scale={1.05} />
      <FernPlant x={170} y={700} scale={0.6} />
      <CastShadow x={410} y={760} radius={220} />
      <Sauropod x={420} y={760} scale={1.25} />
      <Stegosaurus x={930} y={740} scale={0.92} isMirrored />
      <Hatchling x={670} y={800} scale={0.9} />
      <CornerLeaves />
    </>
  );
}
