import { SleepLetters } from '../../../../props/SleepLetters.jsx';
import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { Toadstool } from '../../../../scenery/Toadstool.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { CloverHouse } from '../CloverHouse.jsx';
import { Forest, GlowingToadstools, Undergrowth } from '../Forest.jsx';
import { GlowingFirefly, GlowingLantern, Halo, RimLight, WallShadow } from '../lighting.jsx';
import { FOREST_COLORS, PALETTE } from '../palette.js';

const HANGING_POSE = {
  base: 'reach',
  lean: 3,
  headTilt: -12,
  rightHand: { x: 166, y: -244, gesture: undefined, layer: 'middle' },
};
const YAWNING_POSE = {
  headTilt: -8,
  tailRotation: -20,
  leftHand: { x: -150, y: -210, bend: 12 },
  rightHand: { x: 58, y: -168, bend: 24, layer: 'front' },
};
const RESTING_POSE = { base: 'sit', headTilt: 5 };

export function HomePage() {
  return (
    <>
      <Forest
        colors={FOREST_COLORS.warm}
        horizonY={560}
        trunkPositions={[]}
        farTrunkPositions={[-20]}
      >
        <Moon x={120} y={270} scale={0.55} isCrescent />
      </Forest>
      <CloverHouse x={680} y={720}>
        <WallShadow y={14} color="#5A2F85" opacity={0.8}>
          <Clover x={168} scale={0.92} pose={RESTING_POSE} hasShadow={false} />
          <Milo x={364} scale={0.6} pose={RESTING_POSE} hasShadow={false} isMirrored />
        </WallShadow>
        <StrokedPath
          d="M120-194q16 18 32 2M196-188q16 18 32 2M322-122q11 12 22-2M372-126q11 12 22-2"
          color={PALETTE.highlight}
          width={6}
        />
      </CloverHouse>
      <Vignette x={660} color={PALETTE.night} opacity={0.55} />
      <Halo x={720} y={430} radius={170} opacity={0.6} />
      <Halo x={540} y={810} radius={440} flattening={0.18} />
      <Toadstool x={565} y={810} scale={1.5} color="#4FD0C8" />
      <StrokedPath d="M724 340V392q0 22-18 18" color="#5A3040" width={10} />
      <ShadedOval x={724} y={340} rx={15} fill="#5A3040" />
      <GlowingLantern x={716} y={404} scale={0.66} />
      <RimLight direction={[1, -0.2]}>
        <Clover x={545} y={644} scale={0.95} pose={HANGING_POSE} gaze={[1, 0]} hasShadow={false} />
        <Milo x={205} y={810} scale={0.76} pose={YAWNING_POSE} expression="yawn" />
      </RimLight>
      <SleepLetters x={1030} y={410} scale={0.6} />
      <Fireflies area={[20, 340, 130, 130]} count={4} />
      <GlowingFirefly x={770} y={260} />
      <GlowingToadstools x={960} y={832} scale={0.85} />
      <NightSnail x={958} y={758} expression="asleep" isMirrored />
      <Undergrowth scale={0.55} />
    </>
  );
}
