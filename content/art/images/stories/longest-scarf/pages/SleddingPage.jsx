import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Cardinal, HillSnowman, Pebble } from '../cast.jsx';
import { LongSled } from '../LongSled.jsx';
import { PALETTE, WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope, SnowyPine } from '../Snowscape.jsx';
import { SnowSpray } from '../weather.jsx';

const SCENE_COLORS = WINTER_COLORS.morning;
const RIDING_POSE = {
  base: 'sit',
  lean: -16,
  headTilt: -2,
  headTurn: 0.6,
  bodyTurn: 0.3,
  leftHand: { x: -184, y: -84, bend: 8 },
  rightHand: { x: 130, y: -190, bend: 12 },
  leftFoot: { x: -64, y: 4 },
  rightFoot: { x: 80, y: -8 },
};

export function SleddingPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={640}>
        <Cloud x={980} y={170} variant={1} />
      </Snowscape>
      <SnowyPine x={40} y={450} scale={0.6} />

      <SnowSlope colors={SCENE_COLORS} ridge={[400, 500, 620, 715, 750]} />
      <StrokedPath
        d="M-10 480Q180 550 360 630M-10 520Q160 584 330 660"
        color={PALETTE.snowShade}
        width={10}
      />
      <CastShadow x={1030} y={790} radius={110} />
      <HillSnowman x={1020} y={796} scale={1.35} expression="surprised" isMirrored />
      <Scarf
        points="580,480,60 450,410,60 380,300,56 280,300,54 200,360,52 130,290,48 200,190,44 150,130,42 50,150,40"
        hasFringe
      />
      <SnowSpray x={350} y={650} rotation={20} />
      <Transform x={560} y={720} rotation={20}>
        <CastShadow radius={260} />
        <LongSled scale={1.05} />
        <Pebble
          x={-20}
          y={-70}
          scale={1.35}
          turnCount={2}
          pose={RIDING_POSE}
          expression="laugh"
          hasShadow={false}
        />
        <StrokedPath d="M-440 70H-160M-300 110H20" color={PALETTE.frost} width={8} />
        <StrokedPath d="M-420-500H-270M-360-550H-220" color={PALETTE.snow} width={8} />
      </Transform>
      <Cardinal x={900} y={350} isFlying rotation={14} />
      <Snowfall count={20} area={[300, 0, 900, 180]} />
      <HollyBush x={90} y={930} scale={1.15} rotation={12} />
    </>
  );
}
