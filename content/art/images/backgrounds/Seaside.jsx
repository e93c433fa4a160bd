import { BeachBall } from '../../props/BeachBall.jsx';
import { Crab } from '../../props/Crab.jsx';
import { Sailboat } from '../../props/Sailboat.jsx';
import { SandBucket } from '../../props/SandBucket.jsx';
import { Sandcastle } from '../../props/Sandcastle.jsx';
import { Seashell } from '../../props/Seashell.jsx';
import { Starfish } from '../../props/Starfish.jsx';
import { StripedLighthouse } from '../../props/StripedLighthouse.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { ForegroundLeaves } from '../../scenery/ForegroundLeaves.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { PalmTree } from '../../scenery/PalmTree.jsx';
import { Rock } from '../../scenery/Rock.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Water } from '../../scenery/Water.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

const SHORE =
  'M0 1010Q90 1040 200 1004Q320 1034 450 996Q600 1030 740 990Q880 1016 990 976Q1110 996 1200 966';

function Parasol(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-372" color="#FFF6E6" width={11} />
      <ShadedPath
        d="M-190-240C-160-400 160-400 190-240Q150-216 114-238Q76-212 38-236Q0-210-38-236Q-76-212-114-238Q-150-216-190-240Z"
        fill={COLORS.pink}
        lightOffset={[-16, -8]}
      >
        <Symmetric>
          <path d="M0-362Q100-340 116-230L38-200Q40-310 0-362Z" fill="#FFFFFF" />
        </Symmetric>
      </ShadedPath>
    </Transform>
  );
}

function Beach() {
  return (
    <>
      <GradientPath d={`${SHORE}V1500H0Z`} colors={['#FFEDB8', '#FFD58A']} />
      <StrokedPath d={SHORE} color="#EFCB8C" width={44} transform="translate(0 24)" />
      <StrokedPath d={SHORE} color="#FFFFFF" width={26} />
      <StrokedPath
        d={SHORE}
        color="#FFFFFF"
        width={7}
        opacity={0.6}
        strokeDasharray="170 40"
        transform="translate(0 -42)"
      />
      <Clearing x={600} y={1250} color="#FFF8DB" />
      <Scatter area={[0, 1080, 1200, 420]} count={70}>
        {(index) => <ellipse rx={5} ry={3} fill={index % 3 ? '#EDBC70' : '#FFFFFF'} />}
      </Scatter>
    </>
  );
}

export function Seaside() {
  return (
    <>
      <Sky colors={['#45B8FA', '#9CE0FB', '#FFF4D9']} horizonY={760} />
      <Sun x={800} y={320} />
      <Cloud x={1080} y={230} scale={0.8} />
      <Cloud x={330} y={715} variant={1} scale={1.2} opacity={0.85} />
      <Cloud x={800} y={725} scale={0.8} opacity={0.85} />
      <DistantBirds area={[520, 420, 340, 130]} count={4} />
      <Water area={[0, 750, 1200, 300]} colors={['#2F9FE8', '#3CC8E3', '#9CF2E0']} />
      <Rock x={1030} y={830} scale={1.7} color="#B3A3C9" mossColor="#7FD67A" />
      <StripedLighthouse x={1020} y={700} />
      <Sailboat x={270} y={830} scale={0.6} />
      <Beach />
      <PalmTree x={50} y={1160} scale={1.5} />
      <CastShadow x={1060} y={1200} radius={150} />
      <Parasol x={1130} y={1200} rotation={-10} scale={0.85} />
      <Sandcastle x={1030} y={1215} scale={0.8} />
      <SandBucket x={1130} y={1270} scale={0.45} />
      <BeachBall x={170} y={1185} scale={0.5} />
      <Crab x={190} y={1320} scale={0.5} />
      <Starfish x={940} y={1420} scale={0.45} rotation={18} expression="happy" />
      <Seashell x={400} y={1450} scale={0.3} rotation={-18} />
      <Seashell x={740} y={1470} scale={0.22} rotation={24} color={COLORS.lilac} />
      <ForegroundLeaves x={-20} y={1540} scale={0.8} color="#14A087" />
      <Rock x={1130} y={1500} scale={1.3} color="#C4A8C9" />
      <Grass area={[980, 1490, 220, 30]} count={5} scaleRange={[2.4, 3.4]} color="#3DB887" />
    </>
  );
}
