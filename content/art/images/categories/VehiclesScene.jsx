import { HotAirBalloon } from '../../props/HotAirBalloon.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Car } from './Car.jsx';
import { Wheel } from './Wheel.jsx';

function Airplane(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-170 6H-300M-180 34H-250" color="#FFFFFF" width={8} opacity={0.8} />
      <StrokedPath d="M20-30L-10-76M-116-6L-140-62" color={COLORS.orange} width={34} />
      <ShadedOval x={44} y={-38} rx={40} ry={32} fill={COLORS.ice} />
      <ShadedPath d="M-146-20Q0-50 90-38C150-28 150 40 80 46Q-70 56-146-20Z" fill={COLORS.gold} />
      <StrokedPath d="M0 18L-40 76" color={COLORS.orange} width={38} />
      <PropFace x={76} y={-4} scale={0.8} expression="happy" />
      <ellipse cx={144} rx={9} ry={58} fill="#FFFFFF" fillOpacity={0.8} />
      <circle cx={140} r={13} fill={COLORS.red} />
    </Transform>
  );
}

function Train(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-420-40H0" color={COLORS.plum} width={9} />
      {[COLORS.pink, COLORS.gold].map((color, index) => (
        <ShadedBox
          key={color}
          x={-200 - index * 190}
          y={-84}
          width={168}
          height={116}
          radius={20}
          fill={color}
        >
          <StrokedPath d="M-48-24v12M0-24v12M48-24v12" color="#FFFFFF" width={32} />
        </ShadedBox>
      ))}
      <path d="M58-110L48-168H98L88-110Z" fill={COLORS.plum} />
      <Cloud x={40} y={-200} scale={0.4} variant={2} />
      <Cloud x={-60} y={-236} scale={0.55} variant={2} />
      <ShadedBox x={40} y={-72} width={160} height={92} radius={38} fill={COLORS.mint} />
      <ShadedBox x={-46} y={-94} width={96} height={136} radius={12} fill={COLORS.purple}>
        <rect x={-26} y={-46} width={50} height={46} rx={12} fill="#FFFFFF" />
      </ShadedBox>
      <StrokedPath d="M-100-164H8" color={COLORS.red} width={18} />
      <PropFace x={62} y={-84} expression="happy" />
      {[-432, -348, -242, -158, -50, 20, 80].map((x) => (
        <Wheel key={x} x={x} y={-24} scale={0.6} />
      ))}
    </Transform>
  );
}

function Digger(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M50-100L130-220L210-150" color={COLORS.amber} width={28} />
      <ShadedPath d="M186-160H244Q256-80 166-78L196-110Z" fill={COLORS.steel} />
      <ShadedPath
        d="M-116-56V-120Q-116-136-96-136H-60V-196Q-60-216-40-216H24Q44-216 50-196L76-120V-56Z"
        fill={COLORS.gold}
      />
      <path d="M-38-194H26L42-140H-38Z" fill={COLORS.ice} />
      <PropFace x={-10} y={-106} scale={1.1} expression="joy" />
      <StrokedPath d="M-92-30H60" color={COLORS.ink} width={60} />
      {[-90, -16, 58].map((x) => (
        <Wheel key={x} x={x} y={-30} scale={0.62} />
      ))}
    </Transform>
  );
}

export function VehiclesScene() {
  return (
    <>
      <Sky />
      <Sun x={90} y={90} hasRays={false} />
      <Cloud x={660} y={110} scale={0.7} variant={1} />
      <HotAirBalloon x={1080} y={300} scale={0.65} />
      <Mountain x={220} y={600} scale={0.85} color="#B4CDF5" />
      <Meadow seed={2}>
        <GridRepeat y={490} columnCount={8} step={[160, 0]}>
          <path d="M-1 0H161V200H136V90C136 16 24 16 24 90V200H-1Z" fill="#F2BF9C" />
          <StrokedPath d="M6 30h18M128 22h16M-8 100H8" color="#DE9F7F" width={9} />
        </GridRepeat>
        <StrokedPath d="M0 490H1200" color="#C9876B" width={12} />
      </Meadow>
      <Train x={860} y={486} scale={0.85} />
      <Airplane x={340} y={240} scale={1.05} rotation={-10} />
      <rect y={700} width={1200} height={140} fill="#8A80B8" />
      <StrokedPath d="M0 700H1200M0 840H1200" color="#E6E0F7" width={10} />
      <StrokedPath d="M0 790H1200" color={COLORS.lemon} width={8} strokeDasharray="60 50" />
      <Digger x={850} y={755} scale={0.95} />
      <Car x={400} y={775} scale={1.2} />
      <CornerLeaves scale={0.6} />
    </>
  );
}
