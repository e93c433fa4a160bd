import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Boulder } from '../Boulder.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { FallenLog } from '../FallenLog.jsx';
import { DarkCanopy, Forest, GlowingToadstools, Undergrowth } from '../Forest.jsx';
import { GlowingLantern, Halo, RimLight } from '../lighting.jsx';
import { PALETTE } from '../palette.js';

const DIVING_POSE = {
  bodyTurn: 0.8,
  headTurn: 0.6,
  headTilt: -64,
  leftHand: { x: -128, y: -92, bend: 12, gesture: 'spread' },
  rightHand: { x: 140, y: -226, bend: 10, layer: 'back' },
  leftFoot: { x: -70, y: 22, bend: 10, rotation: 80 },
  rightFoot: { x: 6, y: 42, bend: 8, rotation: 60 },
};
const HIDING_POSE = {
  base: 'sit',
  lean: -6,
  leftHand: { x: -34, y: -126, bend: 18, layer: 'front' },
  rightHand: { x: 30, y: -128, bend: 18, layer: 'front' },
};

export function DivePage() {
  return (
    <>
      <Forest horizonY={400} trunkPositions={[420, 820, 1080]} />
      <Tint color="#1D3F94" amount={0.4}>
        <Boulder x={90} y={470} scale={0.26} lightColor="#C9F5B0" />
      </Tint>
      <Fireflies area={[20, 390, 160, 90]} count={4} />
      <Halo x={700} y={790} radius={360} flattening={0.22} />
      <FallenLog x={640} y={742} scale={1.08} rotation={3} lightX={40} />
      <Vignette x={640} y={500} color={PALETTE.night} opacity={0.75} />
      <StrokedPath
        d="M130 350Q190 320 260 330M180 286Q250 256 330 276M290 220Q360 210 420 246"
        color="#CFE4FF"
        width={8}
        opacity={0.8}
      />
      <Halo x={660} y={670} radius={170} opacity={0.55} />
      <GlowingLantern x={622} y={612} scale={0.66} rotation={-20} />
      <RimLight direction={[0.6, 0.8]}>
        <Clover
          x={345}
          y={478}
          scale={1.15}
          rotation={85}
          pose={DIVING_POSE}
          expression="surprised"
          gaze={[1, 0.6]}
          hasShadow={false}
        />
      </RimLight>
      <RimLight direction={[-1, 0]}>
        <Milo
          x={910}
          y={800}
          scale={0.98}
          pose={HIDING_POSE}
          expression="scared"
          headTurn={0.5}
          gaze={[1, -0.8]}
          isMirrored
        />
      </RimLight>
      <EmphasisLines x={920} y={440} color={PALETTE.highlight} />
      <NightSnail x={190} y={668} scale={0.26} expression="surprised" />
      <GlowingToadstools x={340} y={810} scale={0.8} />
      <DarkCanopy x={1380} y={-20} isMirrored />
      <Undergrowth scale={0.8} />
    </>
  );
}
