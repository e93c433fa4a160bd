import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Cardinal, Dottie, Pebble, Willow } from '../cast.jsx';
import { WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope, SnowyPine } from '../Snowscape.jsx';
import { FrostedCheeks, Gust, ShiverLines } from '../weather.jsx';

const SCENE_COLORS = WINTER_COLORS.flurry;
const BEGGING_POSE = {
  lean: 6,
  headTilt: -5,
  headTurn: 0.6,
  bodyTurn: 0.4,
  offset: [0, 8],
  leftHand: { x: 34, y: -112, bend: -22, layer: 'front' },
  rightHand: { x: 160, y: -132, bend: 14, gesture: 'open' },
  leftFoot: { x: -34, rotation: 12 },
  rightFoot: { x: 28 },
};
const HOARDING_POSE = {
  lean: 6,
  headTilt: -22,
  headTurn: 1,
  bodyTurn: 0.4,
  leftHand: { x: 40, y: -92, bend: -24, layer: 'front' },
  rightHand: { x: 84, y: -70, bend: -22, layer: 'front' },
};

export function RefusalPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={560}>
        <Cloud x={240} y={90} scale={1.5} variant={1} color="#A5CBE6" />
      </Snowscape>
      <SnowSlope colors={SCENE_COLORS} ridge={[700, 690, 670, 630, 620]} />
      <Tint color={SCENE_COLORS.trees} amount={0.55}>
        <SnowyPine x={1170} y={680} scale={1.6} />
      </Tint>
      <Gust x={-20} y={270} />
      <Gust x={330} y={190} scale={0.8} />
      <Snowfall count={90} />

      <Scarf points="1240,690,52 1120,730,54 1130,790,58 1030,800,58 1010,700,60 940,620,60" />
      <Scarf
        points="880,620,60 770,700,60 720,780,62 830,840,66 1000,860,70"
        hasFringe
        firstColorIndex={2}
      />
      <Dottie
        x={170}
        y={740}
        scale={1}
        pose={BEGGING_POSE}
        expression="sad"
        gaze={[1, 0]}
        glasses={<FrostedCheeks />}
      />
      <Willow
        x={485}
        y={815}
        scale={1.2}
        pose={{ ...BEGGING_POSE, tailRotation: -22 }}
        expression="worried"
        gaze={[1, 0.2]}
        glasses={<FrostedCheeks />}
      />
      <ShiverLines x={165} y={690} radius={140} scale={0.7} color={COLORS.blue} />
      <ShiverLines x={510} y={370} radius={180} scale={0.8} color={COLORS.blue} />
      <Pebble
        x={900}
        y={800}
        scale={1.55}
        turnCount={3}
        pose={HOARDING_POSE}
        expression="angry"
        gaze={[-1, 0.2]}
      />
      <HollyBush x={60} y={970} scale={0.9} />
      <Cardinal x={1075} y={262} isMirrored />
    </>
  );
}
