import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Cardinal, Dottie, Pebble, Willow } from '../cast.jsx';
import { PALETTE, WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope, SnowyPine } from '../Snowscape.jsx';
import { FrostedCheeks, Gust, ShiverLines } from '../weather.jsx';

const SCENE_COLORS = WINTER_COLORS.storm;
const WILLOW_POSE = {
  base: 'run',
  lean: 9,
  headTilt: -12,
  leftHand: { x: 50, y: -106, bend: -16, layer: 'front' },
  rightHand: { x: 156, y: -150, bend: 12, layer: 'front' },
};
const DOTTIE_POSE = {
  base: 'run',
  lean: 8,
  headTilt: 2,
  leftHand: { x: -130, y: -170 },
  rightHand: { x: 140, y: -110, bend: 8, layer: 'front' },
};
const BUNDLED_POSE = { base: 'hands-behind', lean: 3, headTilt: -8 };

function Blizzard() {
  return (
    <g>
      <Gust x={40} y={170} scale={1.1} rotation={8} />
      <Gust x={500} y={110} scale={0.8} rotation={10} />
      <Scatter area={[0, 0, 1200, 900]} count={110} scaleRange={[0.4, 1.2]} opacity={0.75}>
        <StrokedPath d="M0 0L26 12" color={PALETTE.snow} width={7} />
      </Scatter>
    </g>
  );
}

export function RescuePage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={210} />
      <SnowSlope colors={SCENE_COLORS} ridge={[330, 300, 280, 250, 230]} />
      <Tint color={SCENE_COLORS.trees} amount={0.55}>
        <SnowyPine x={50} y={400} rotation={8} />
        <SnowyPine x={1170} y={330} scale={0.8} rotation={9} />
      </Tint>
      <Vignette color="#141C55" opacity={0.55} />
      <Glow x={640} y={520} radius={440} color="#FFE3E0" opacity={0.95} />
      <ellipse
        cx={640}
        cy={680}
        rx={420}
        ry={130}
        transform="rotate(-16 640 680)"
        fill="none"
        stroke={SCENE_COLORS.shade}
        strokeWidth={16}
        strokeDasharray="14 44"
        opacity={0.7}
      />
      <Blizzard />
      <Scarf
        points="700,560,50 780,520,46 846,462,36 856,560,44 980,630,46 1050,700,50 930,770,54 780,800,56"
        hasFringe
      />
      <Dottie
        x={990}
        y={570}
        pose={DOTTIE_POSE}
        expression="worried"
        gaze={[1, 0.6]}
        glasses={<FrostedCheeks />}
        isMirrored
      />
      <Willow
        x={250}
        y={830}
        scale={1.2}
        pose={WILLOW_POSE}
        expression="calm"
        gaze={[1, -0.5]}
        glasses={<FrostedCheeks />}
        heldRight={
          <Scarf
            points="130,-60,42 60,-26,42 0,4,38 -50,50,42 -106,56,40 -160,110,44 -240,160,46"
            hasFringe
          />
        }
      />
      <Pebble
        x={640}
        y={710}
        scale={1.32}
        turnCount={4}
        pose={BUNDLED_POSE}
        expression="surprised"
        headTurn={-0.5}
        gaze={[-1, 0.4]}
      />
      <ShiverLines x={262} y={450} radius={210} scale={0.85} />
      <ShiverLines x={965} y={280} radius={170} scale={0.85} />
      <HollyBush x={1130} y={970} color="#1B2F6E" snowColor={SCENE_COLORS.snow} />
      <GlossyHeart x={440} y={300} scale={0.32} rotation={-14} />
      <Cardinal x={790} y={250} isFlying isMirrored />
    </>
  );
}
