import { Crab } from '../../../../props/Crab.jsx';
import { Droplet } from '../../../../props/Droplet.jsx';
import { SandBucket } from '../../../../props/SandBucket.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish } from '../cast.jsx';
import { Headland } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { LightningBolt, StormCloud } from '../weather.jsx';

const ROARING_POSE = {
  headTilt: -5,
  leftHand: { x: -160, y: -200, bend: 28 },
  rightHand: { x: 160, y: -206, bend: 28 },
  leftFoot: { x: -66, bend: 8 },
  rightFoot: { x: 66, bend: 8 },
};

function HidingCrab(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-70} radius={230} color="#FFE9C2" opacity={0.55} />
      <ellipse cx={10} rx={120} ry={18} fill="#2B1650" opacity={0.4} />
      <Crab x={-14} y={6} scale={0.76} expression="sad" />
      <Droplet x={-50} y={-22} scale={0.4} color="#8FD8FF" />
      <SandBucket x={58} y={-208} rotation={197} scale={1.22} isEmpty />
      <MotionLines d="M-112-70l-10 14l10 14l-10 14M142-150l8 16l-12 12l8 16" width={4.5} />
    </Transform>
  );
}

export function ThunderPage() {
  return (
    <>
      <Beach weather="stormy" horizonY={590} shore={[670, 660, 680, 665, 680]}>
        <Tint color={PALETTE.storm} amount={0.2}>
          <Headland x={690} y={606} scale={0.44} />
        </Tint>
        <Glow x={690} y={483} radius={70} opacity={0.9} />
      </Beach>
      <Vignette opacity={0.5} />
      <LightningBolt x={120} y={320} scale={1.25} rotation={8} />
      <LightningBolt x={1070} y={280} scale={0.9} rotation={-14} isMirrored />
      <StormCloud
        x={600}
        y={110}
        scale={2.3}
        faceY={34}
        expression={{ base: 'angry', eyes: 'squeezed', brows: 'flat', mouth: 'wavy' }}
      />
      <Glow x={400} y={580} radius={340} color="#FF6F61" opacity={0.8} />
      <Bruno
        x={400}
        y={800}
        scale={1.18}
        pose={ROARING_POSE}
        mouthScale={[1.5, 1.22]}
        expression={{ base: 'angry', eyes: 'squeezed', mouth: 'wail' }}
      />
      <EmphasisLines x={560} y={460} rotation={62} color={PALETTE.lightning} />
      <EmphasisLines x={225} y={480} rotation={-62} color={PALETTE.lightning} />

      <PurpleStarfish x={650} y={770} scale={0.3} rotation={20} expression="sad" />
      <HidingCrab x={915} y={785} scale={1.5} />
      <DuneGrass color="#35286F" scale={0.8} />
    </>
  );
}
