import { Droplet } from '../../../../props/Droplet.jsx';
import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { FallenLog } from '../FallenLog.jsx';
import { DarkCanopy, Forest, Undergrowth } from '../Forest.jsx';
import { GlowingLantern, Halo, RimLight } from '../lighting.jsx';
import { FOREST_COLORS, PALETTE } from '../palette.js';

const COMFORTING_POSE = {
  lean: 7,
  headTilt: 6,
  headTurn: 0.7,
  bodyTurn: 0.7,
  offset: [0, 10],
  leftHand: { x: 22, y: -88, bend: -24 },
  rightHand: { x: 150, y: -92, bend: 12 },
  leftFoot: { x: -44, bend: 10 },
  rightFoot: { x: 40, bend: 12 },
};
const TEARFUL_POSE = {
  headTilt: -11,
  headTurn: 0.55,
  bodyTurn: 0.5,
  leftHand: { x: -52, y: -190, bend: 26, layer: 'front' },
  rightHand: { x: 138, y: -124, bend: 10, gesture: 'spread' },
};

export function HoldingHandsPage() {
  return (
    <>
      <Forest colors={FOREST_COLORS.warm} horizonY={500} trunkPositions={[130, 1130]} />
      <Vignette x={680} y={500} radius={760} color={PALETTE.night} opacity={0.85} />
      <Glow x={520} y={420} radius={420} color="#FF8FA8" />
      <Halo x={1010} y={480} radius={270} opacity={0.85} />
      <Halo x={570} y={815} radius={420} flattening={0.18} />
      <FallenLog x={640} y={750} scale={1.05} lightX={-330} isMirrored />
      <GlowingLantern x={1010} y={368} scale={0.9} />
      <RimLight direction={[1, -0.3]}>
        <Milo
          x={320}
          y={820}
          scale={1.15}
          pose={TEARFUL_POSE}
          expression="sad"
          gaze={[1, -0.7]}
          glasses={<Droplet x={62} y={66} color="#6CCBFF" />}
        />
        <Clover
          x={715}
          y={825}
          scale={1.5}
          pose={COMFORTING_POSE}
          expression={{ base: 'calm', brows: 'worried', earDroop: 0.2 }}
          gaze={[1, 0.5]}

          isMirrored
        />
      </RimLight>
      <GlossyHeart x={405} y={290} scale={0.3} rotation={-12} />
      <NightSnail x={1078} y={706} scale={0.26} isMirrored />
      <Fireflies area={[110, 190, 260, 130]} count={3} />
      <DarkCanopy y={-50} />
      <DarkCanopy x={1380} y={-50} seed={4} isMirrored />
      <Undergrowth scale={0.75} />
    </>
  );
}
