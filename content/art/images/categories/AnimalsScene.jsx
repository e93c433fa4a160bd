import { Character } from '../../characters/Character.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Foliage } from '../../scenery/Foliage.jsx';
import { Leaf } from '../../scenery/Leaf.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { darkenColor } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

const GIRAFFE_COLOR = '#FFCB52';
const SPOT_COLOR = '#DB8238';

function Giraffe(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={140} />
      <StrokedPath d="M-52-170V-16M36-170V-16" color={darkenColor(GIRAFFE_COLOR)} width={28} />
      <StrokedPath d="M-106-220Q-140-200-140-150" color={GIRAFFE_COLOR} width={10} />
      <StrokedPath d="M-140-150v16M46-440Q40-340 18-272" color={SPOT_COLOR} width={22} />
      <ShadedPath
        d="M-106 0L-116-190Q-116-262-40-262Q10-262 24-280Q44-360 48-460H108Q116-300 102-200L92 0H60L50-130Q0-116-60-132L-74 0Z"
        fill={GIRAFFE_COLOR}
        lightOffset={[-8, -6]}
      >
        <StrokedPath
          d="M-80-226l12-4M-20-232l10 4M-54-178l10 2M14-180l12-6M58-236l8 8M72-296l6-4M66-350h2M88-392h2M76-166v4"
          color={SPOT_COLOR}
          width={30}
        />
        <rect x={-120} y={-22} width={240} height={24} fill={COLORS.bark} />
      </ShadedPath>
      <Transform x={90} y={-486} rotation={8}>
        <Symmetric>
          <StrokedPath d="M22-50L28-92" color={GIRAFFE_COLOR} width={14} />
          <circle cx={29} cy={-96} r={13} fill={SPOT_COLOR} />
          <Leaf x={54} y={-26} rotation={66} color={GIRAFFE_COLOR} />
        </Symmetric>
        <ShadedOval rx={70} ry={66} fill={GIRAFFE_COLOR}>
          <ellipse cy={44} rx={58} ry={38} fill={COLORS.cream} />
        </ShadedOval>
        <PropFace y={-2} scale={1.55} expression="grin" />
      </Transform>
    </Transform>
  );
}

function Acacia(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M0 0Q10-110-70-210M2-80Q20-150 90-210M-10-120L4-230"
        color="#96603D"
        width={20}
      />
      <Foliage y={-256} radiusX={140} radiusY={46} color="#6BB552" />
      <Foliage x={-90} y={-220} radiusX={100} radiusY={34} color="#7FC257" seed={2} />
      <Foliage x={100} y={-218} radiusX={100} radiusY={34} color="#5CA852" seed={3} />
    </Transform>
  );
}

export function AnimalsScene() {
  return (
    <>
      <Sky colors={['#7FD3F5', '#D1F0E3', '#FFE9A8']} />
      <Sun x={660} y={210} />
      <Cloud x={130} y={170} scale={0.8} />
      <DistantBirds area={[820, 90, 240, 100]} />
      <Mountain x={640} y={610} scale={0.85} color="#BDB3E6" />
      <Meadow color="#F5DB7A" grassColor="#CFA53F" treeColor="#BFD68F">
        <Acacia x={90} y={630} scale={0.6} />
      </Meadow>
      <Acacia x={1080} y={700} scale={1.55} />
      <Giraffe x={280} y={770} />
      <Songbird x={220} y={512} scale={0.5} color={COLORS.pink} />
      <Character
        species="elephant"
        x={900}
        y={770}
        scale={1.05}
        trunk="raised"
        expression="joy"
        headTurn={-0.3}
      />
      <Character species="lion" x={570} y={790} scale={0.85} pose="sit" />
      <CornerLeaves color="#4F9647" />
    </>
  );
}
