import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Boulder } from '../Boulder.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { Forest, Undergrowth } from '../Forest.jsx';
import { GlowingFirefly, GlowingLantern, Halo, RimLight, WallShadow } from '../lighting.jsx';
import { MonsterFace } from '../MonsterFace.jsx';
import { PALETTE } from '../palette.js';

const STARTLED_POSE = {
  base: 'jump',
  lean: -10,
  headTurn: 0.6,
  leftHand: { x: -160, y: -200, gesture: 'spread' },
  rightHand: { x: 140, y: -226, gesture: undefined },
  leftFoot: { x: -50, y: -56, rotation: -40 },
  rightFoot: { x: 92, y: -96, rotation: -56 },
};
const LOOMING_POSE = {
  tailRotation: -16,
  leftFoot: { x: -62 },
  rightFoot: { x: 62 },
  leftHand: { x: -176, y: -216, bend: 26, gesture: 'spread' },
  rightHand: { x: 176, y: -236, bend: 26, gesture: 'spread' },
};

export function MonsterPage() {
  return (
    <>
      <Transform x={-170} y={0} rotation={-8} scale={1.18}>
        <Forest horizonY={560} trunkPositions={[110, 330, 1150]} />
      </Transform>
      <Boulder x={830} y={770} rotation={-8} scale={1.04} lightColor="#C9F5B0">
        <g transform="translate(10 24) skewX(7) scale(1.28 1.46)">
          <WallShadow color="#54409E">
            <Milo pose={LOOMING_POSE} hasShadow={false} isMirrored />
          </WallShadow>
          <MonsterFace />
        </g>
      </Boulder>
      <Vignette color={PALETTE.night} opacity={0.75} />
      <Halo x={320} y={835} radius={220} flattening={0.22} />
      <CastShadow x={280} y={835} radius={90} />
      <Glow x={470} y={560} radius={220} />
      <GlowingLantern x={424} y={520} scale={0.66} rotation={-48} />
      <RimLight direction={[1, 0]}>
        <Clover
          x={290}
          y={800}
          scale={1.16}
          rotation={-6}
          pose={STARTLED_POSE}
          expression={{ base: 'scared', mouth: 'yawn', earDroop: -0.05 }}
          gaze={[1, -0.6]}
          hasShadow={false}
        />
      </RimLight>
      <StrokedPath
        d="M250 776V806M296 760V800M340 750V784"
        color={PALETTE.highlight}
        width={7}
        opacity={0.85}
      />
      <StrokedPath d="M450 660Q490 664 524 646M456 686Q506 692 546 668" color="#E8862B" width={7} />
      <EmphasisLines x={350} y={330} rotation={42} color={PALETTE.highlight} />
      <Fireflies area={[600, 770, 480, 90]} count={12} />
      <GlowingFirefly x={660} y={720} rotation={-10} />
      <GlowingFirefly x={1080} y={770} isMirrored />
      <GlowingFirefly x={900} y={830} isMirrored />
      <NightSnail x={492} y={196} rotation={-38} expression="surprised" />
      <Undergrowth scale={0.75} />
    </>
  );
}
