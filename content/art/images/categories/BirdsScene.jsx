import { SmallBlossom } from '../../props/SmallBlossom.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Foliage } from '../../scenery/Foliage.jsx';
import { FramingTrunk } from '../../scenery/FramingTrunk.jsx';
import { LeafSprig } from '../../scenery/LeafSprig.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

function Nest(transform) {
  return (
    <Transform {...transform}>
      <Songbird x={-44} y={-40} scale={0.85} color={COLORS.gold} rotation={14} isMirrored />
      <ShadedOval x={26} y={-76} rx={26} ry={34} fill={COLORS.aqua} />
      <ShadedOval x={70} y={-70} rx={25} ry={32} rotation={18} fill={COLORS.ice} />
      <ShadedPath d="M-120-66Q0-46 120-66C116 30-116 30-120-66Z" fill="#D19454" />
      <StrokedPath
        d="M-130-62Q-40-40 60-56M-106-36Q-20-14 40-30M10-44Q80-40 132-66M-60-8Q30 6 100-30"
        color="#F0C485"
        width={7}
      />
    </Transform>
  );
}

function Birdhouse(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-80V-260" color={COLORS.cream} width={5} />
      <ShadedPath d="M-62-20L0-80L62-20L50 70H-50Z" fill={COLORS.aqua} />
      <StrokedPath d="M-78-10L0-84L78-10" color={COLORS.pink} width={22} />
      <circle r={23} fill={COLORS.plum} />
      <StrokedPath d="M-62 72H62M0 42v1" color={COLORS.brown} width={13} />
    </Transform>
  );
}

export function BirdsScene() {
  return (
    <>
      <Sky horizonY={800} />
      <Sun x={620} y={170} hasRays={false} />
      <Cloud x={720} y={230} variant={1} scale={0.7} />
      <Cloud x={1090} y={520} scale={0.8} />
      <DistantBirds area={[980, 90, 180, 90]} />
      <Mountain x={850} y={900} scale={0.8} color="#B4CDF5" />
      <TreeLine y={900} color="#7CCDB4" scale={1.2} />
      <LeafSprig x={960} y={612} rotation={64} scale={0.75} color="#35B879" />
      <LeafSprig x={540} y={670} rotation={130} scale={0.65} color="#35B879" />
      <ShadedPath
        d="M60 600Q300 660 560 626T1020 590Q1036 602 1020 614Q800 640 580 684T60 720Z"
        fill="#A8693F"
        lightOffset={[0, -18]}
      >
        <StrokedPath d="M160 660Q260 680 340 670M440 660L540 652" color="#8F5A3C" width={6} />
      </ShadedPath>
      <FramingTrunk color="#A8693F" scale={1.1} />
      <Birdhouse x={240} y={320} scale={0.85} />
      <Canopy color="#FFA3C4" fruitColor="#FFFFFF" />
      <Songbird x={430} y={640} scale={2.3} />
      <Nest x={770} y={610} scale={1.2} />
      <Songbird x={950} y={400} scale={1.4} color={COLORS.red} rotation={-10} isFlying isMirrored />
      <SmallBlossom x={250} y={710} scale={1.3} color={COLORS.blush} />
      <SmallBlossom x={970} y={620} scale={1.2} color={COLORS.blush} />
      <Foliage x={130} y={900} radiusX={260} radiusY={110} />
      <Foliage x={1130} y={910} radiusX={220} radiusY={120} seed={3} />
    </>
  );
}
