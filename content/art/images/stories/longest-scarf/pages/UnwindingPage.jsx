import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Cardinal, HillSnowman, Pebble } from '../cast.jsx';
import { LongSled } from '../LongSled.jsx';
import { PALETTE, WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope } from '../Snowscape.jsx';
import { SnowSpray } from '../weather.jsx';

const SCENE_COLORS = { ...WINTER_COLORS.morning, sky: ['#6F8FF0', '#A5CDFA', '#EDF3FF'] };
const SPIRAL_SCARF =
  '372,622,24 450,610,28 510,550,30 496,470,32 440,462,32 436,526,32 520,574,34 630,540,36 668,430,38 622,340,40 556,346,40 560,430,42 660,486,44 740,520,46 800,574,48';
const FLAILING_POSE = {
  headTilt: -10,
  leftHand: { x: -170, y: -170, bend: -14 },
  rightHand: { x: 170, y: -190, bend: 14 },
  leftFoot: { x: -80, y: 6, rotation: 40 },
  rightFoot: { x: 86, y: -4, rotation: -44 },
};

export function UnwindingPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={715}>
        <Sunburst x={900} y={340} opacity={0.13} />
        <Cloud x={190} y={170} scale={0.9} />
        <Cloud x={1120} y={90} scale={0.8} variant={2} />
      </Snowscape>

      <SnowSlope colors={SCENE_COLORS} ridge={[670, 680, 696, 720, 760]} />
      <SnowSpray x={770} y={748} scale={0.42} rotation={8} />
      <LongSled x={900} y={766} scale={0.6} rotation={7} />
      <Cardinal x={900} y={724} rotation={7} />
      <CastShadow x={220} y={794} radius={150} />
      <Scarf points={SPIRAL_SCARF} hasFringe />
      <HillSnowman x={200} y={796} scale={1.9} rotation={3} expression="surprised" />
      <Scarf points="376,600,30 366,650,38 384,730,46" hasFringe firstColorIndex={4} />
      <EmphasisLines x={400} y={574} rotation={14} scale={0.8} color={COLORS.gold} />
      <StrokedPath
        d="M690 190Q740 110 830 96M680 130Q716 84 770 70M1150 400Q1130 470 1060 500M1180 440Q1164 484 1130 506"
        color={PALETTE.snow}
        width={9}
      />
      <Pebble
        x={750}
        y={400}
        scale={1.12}
        rotation={72}
        pose={FLAILING_POSE}
        expression="scared"
        gaze={[-0.4, 1]}
        hasShadow={false}
      />
      <HollyBush x={1170} y={990} scale={0.9} />
    </>
  );
}
