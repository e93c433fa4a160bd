import { CampTent } from '../../props/CampTent.jsx';
import { Gem } from '../../props/Gem.jsx';
import { Globe } from '../../props/Globe.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { Planet } from '../../props/Planet.jsx';
import { Rocket } from '../../props/Rocket.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Crater } from '../../scenery/Crater.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { OuterSpace } from '../../scenery/OuterSpace.jsx';
import { Rock } from '../../scenery/Rock.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

function CampFlag(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={36} />
      <ShadedPath d="M0-220Q34-236 64-220T128-220V-140Q96-124 64-140T0-140Z" fill={COLORS.pink} />
      <GoldStar x={64} y={-180} scale={0.26} />
      <StrokedPath d="M0 0V-230" color="#FFFFFF" width={8} />
    </Transform>
  );
}

function MoonCreature(transform) {
  return (
    <Transform {...transform}>
      <Crater />
      <Symmetric>
        <StrokedPath d="M16-70Q20-92 32-102" color={COLORS.lime} width={6} />
        <circle cx={33} cy={-104} r={9} fill={COLORS.gold} />
      </Symmetric>
      <ShadedPath
        d="M-46 6C-60-104 60-104 46 6Q0 20-46 6Z"
        fill={COLORS.lime}
        lightOffset={[-8, 0]}
      />
      <PropFace y={-36} scale={0.9} expression="grin" />
    </Transform>
  );
}

export function MoonCamp() {
  return (
    <>
      <OuterSpace height={960} />
      <Glow x={930} y={400} radius={260} color="#8FD8FF" />
      <Globe x={930} y={400} scale={1.15} rotation={14} />
      <Planet x={200} y={380} scale={0.72} rotation={-18} ringColor={COLORS.lemon} />
      <Planet x={700} y={640} scale={0.26} color={COLORS.pink} />
      <Mountain x={330} y={950} scale={0.6} color="#7560C9" snowColor="#9C88E0" />
      <Mountain x={860} y={950} scale={0.7} color="#7560C9" snowColor="#9C88E0" />
      <Hill ridge={[880, 915, 925, 910, 870]} color="#9C8AE0" bottomY={1060} />
      <Crater x={560} y={950} scale={0.4} color="#9C8AE0" />
      <Hill
        ridge={[1030, 990, 975, 990, 1030]}
        color="#DDD4FA"
        bottomColor="#A896E6"
        bottomY={1500}
      />
      <Clearing x={600} y={1240} color="#F3EEFF" />
      <Scatter area={[0, 1040, 1200, 440]} count={36} scaleRange={[0.4, 1.2]}>
        <ellipse rx={14} ry={5} fill="#A896E6" fillOpacity={0.6} />
      </Scatter>
      <CastShadow x={170} y={1070} radius={170} />
      <Rocket x={165} y={880} scale={1.6} hasFlame={false} />
      <CampFlag x={1040} y={1010} scale={0.9} rotation={4} />
      <CampTent x={980} y={1080} scale={0.9} />
      <MoonCreature x={1050} y={1280} scale={0.95} />
      <Crater x={140} y={1240} scale={0.85} />
      <Crater x={640} y={1450} scale={0.8} color="#B7A8EB" />
      <Rock x={70} y={1520} scale={2} color="#6A55BD" />
      <Rock x={1130} y={1530} scale={1.7} color="#6A55BD" />
      <Gem x={215} y={1440} scale={1.7} rotation={18} color={COLORS.aqua} />
      <Gem x={990} y={1465} scale={1.5} rotation={-18} />
    </>
  );
}
