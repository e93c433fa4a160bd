import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Boulder } from '../Boulder.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { FallenLog } from '../FallenLog.jsx';
import { DarkCanopy, Forest, GlowingToadstools, Undergrowth } from '../Forest.jsx';
import { GlowingFirefly, GlowingLantern, Halo, RimLight, WallShadow } from '../lighting.jsx';
import { FOREST_COLORS, PALETTE } from '../palette.js';

const CLOVER_POSE = {
  headTilt: -8,
  headTurn: 0.7,
  leftHand: { x: -106, y: -104, gesture: 'spread' },
  rightHand: { x: 136, y: -92, bend: 4 },
};
const MILO_POSE = {
  headTilt: 2,
  headTurn: -0.7,
  tailRotation: -20,
  leftHand: { x: -150, y: -180, bend: 8, gesture: 'point' },
  rightHand: { x: 150, y: -122, bend: 4 },
};

function Friends(characterProps) {
  return (
    <>
      <Milo
        x={262}
        scale={0.74}
        pose={MILO_POSE}
        gaze={[-1, -0.8]}
        isMirrored
        {...characterProps}
      />
      <Clover pose={CLOVER_POSE} gaze={[1, -0.8]} {...characterProps} />
    </>
  );
}

export function DiscoveryPage() {
  return (
    <>
      <Forest colors={FOREST_COLORS.warm} horizonY={480} trunkPositions={[20, 300]} />
      <Boulder x={810} y={640} scale={0.98}>
        <WallShadow x={-92} y={16} scale={1.04}>
          <Friends hasShadow={false} />
        </WallShadow>
      </Boulder>
      <Vignette x={760} y={400} color={PALETTE.night} opacity={0.62} />
      <Halo x={420} y={790} radius={540} flattening={0.22} />
      <path
        d="M250 800L660 654H770L370 808ZM510 802L945 654H1030L600 808Z"
        fill={PALETTE.shadow}
        opacity={0.5}
      />
      <Halo x={110} y={690} radius={190} />
      <FallenLog x={-70} y={850} scale={0.5} lightX={-350} isMirrored />
      <GlowingLantern x={112} y={626} scale={0.63} />
      <RimLight direction={[-1, 0.2]}>
        <Transform x={300} y={805} scale={0.96}>
          <Friends expression={{ base: 'surprised', earDroop: 0 }} />
        </Transform>
      </RimLight>
      <Fireflies area={[60, 250, 300, 60]} count={4} />
      <GlowingFirefly x={430} y={330} />
      <GlowingToadstools x={1000} y={810} scale={0.85} />
      <NightSnail x={998} y={736} isMirrored />
      <Undergrowth scale={0.5} />
      <DarkCanopy x={-60} y={-50} />
    </>
  );
}
