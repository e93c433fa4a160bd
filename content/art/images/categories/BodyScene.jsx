import { BeachBall } from '../../props/BeachBall.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { buildScallopPath } from '../../scenery/outlines.js';
import { Sky } from '../../scenery/Sky.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Child } from './Child.jsx';

function Brain() {
  return (
    <>
      <ShadedPath
        d={buildScallopPath({ radiusX: 80, radiusY: 62, lobeCount: 10, seed: 4 })}
        fill="#FFA3C2"
      />
      <StrokedPath
        d="M0-58Q-10-40 2-26M-54-22Q-44-42-26-30M26-34Q46-42 54-20M-64 10q8 0 10 10M64 8q-8 0-10 10"
        color="#E86FA0"
        width={5}
      />
      <PropFace y={6} expression="happy" />
    </>
  );
}

function Bone() {
  return (
    <Transform rotation={-28}>
      <ShadedPath
        d="M-42-24H42C56-62 108-34 80 0C108 34 56 62 42 24H-42C-56 62-108 34-80 0C-108-34-56-62-42-24Z"
        fill="#FFFFFF"
        lightOffset={[-3, -7]}
      />
      <PropFace y={-6} scale={0.9} expression="happy" />
    </Transform>
  );
}

function Lungs() {
  return (
    <Symmetric>
      <StrokedPath d="M0-72V-34L24-16" color="#E86F8F" width={14} />
      <ShadedPath
        d="M12-30C20-74 78-30 78 44Q76 70 44 60Q10 56 12 20Z"
        fill="#FF9CA8"
        lightOffset={[0, -7]}
      />
      <PropFace x={43} y={12} scale={0.62} expression="joy" />
    </Symmetric>
  );
}

function Callout({ color, children, ...transform }) {
  return (
    <Transform {...transform}>
      <circle r={116} fill={color} stroke="#FFFFFF" strokeWidth={12} />
      {children}
    </Transform>
  );
}

export function BodyScene() {
  return (
    <>
      <Sky colors={['#8FDDFA', '#D9F5F0', '#FFF6CF']} />
      <Sunburst x={600} y={460} opacity={0.3} />
      <Cloud x={80} y={110} />
      <Cloud x={1120} y={90} variant={1} />
      <Meadow seed={3} />
      <StrokedPath
        d="M260 280L600 520L940 280M230 580L600 560L970 580"
        color="#FFFFFF"
        width={10}
        strokeDasharray="1 22"
      />
      <CastShadow x={600} y={780} radius={160} />
      <Child x={600} y={775} scale={1.35} />
      <Callout x={250} y={280} color="#E3D4FF">
        <Brain />
      </Callout>
      <Callout x={950} y={280} color="#FFE9A8">
        <GlossyHeart scale={0.85} />
        <PropFace y={-8} scale={1.15} expression="joy" />
      </Callout>
      <Callout x={230} y={570} color={COLORS.sky}>
        <Bone />
      </Callout>
      <Callout x={970} y={570} color="#BDF5E6">
        <Lungs />
      </Callout>
      <FlowerPatch area={[200, 800, 220, 70]} count={4} />
      <BeachBall x={860} y={840} scale={0.5} />
      <CornerLeaves scale={0.65} />
    </>
  );
}
