import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Cardinal, Dottie, HillSnowman, Pebble, Willow } from '../cast.jsx';
import { LongSled } from '../LongSled.jsx';
import { WINTER_COLORS } from '../palette.js';
import { Scarf, ScarfTurn } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope } from '../Snowscape.jsx';

const SCENE_COLORS = WINTER_COLORS.sunset;
const SNUGGLING_POSE = {
  base: 'sit',
  lean: 2,
  headTilt: 7,
  headTurn: 0.4,
  leftHand: { x: -10, y: -66 },
  rightHand: { x: 110, y: -80, layer: 'back' },
  leftFoot: { x: -56, y: 10 },
  rightFoot: { x: 56, y: 10 },
};

export function SunsetPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={600}>
        <StarField area={[0, 0, 1200, 170]} count={26} />
        <Glow x={505} y={430} radius={600} opacity={0.9} />
        <circle cx={505} cy={430} r={280} fill="#FFF0B0" />
        <Cloud x={130} y={220} scale={0.8} variant={1} color="#FFB8B0" />
        <Cloud x={960} y={200} scale={0.9} variant={1} color="#FFB8B0" />
      </Snowscape>
      <SnowSlope colors={SCENE_COLORS} ridge={[760, 690, 670, 690, 740]} />
      <CastShadow x={1040} y={736} radius={110} />
      <HillSnowman x={1035} y={736} scale={1.25} expression="joy" isMirrored />
      <Cardinal x={1040} y={444} isMirrored />
      <CastShadow x={500} y={800} radius={400} />
      <LongSled x={500} y={796} scale={1.55} />
      <Scarf points="230,560,50 130,590,50 90,690,54 150,800,58 330,850,62 520,840,64" hasFringe />
      <Scarf
        points="780,570,48 830,640,50 826,740,54 780,820,58 700,846,60"
        hasFringe
        firstColorIndex={3}
      />
      <Willow
        x={228}
        y={690}
        scale={1.08}
        pose={SNUGGLING_POSE}
        expression="asleep"
        neck={<ScarfTurn firstColorIndex={5} />}
        hasShadow={false}
      />
      <Dottie
        x={770}
        y={690}
        scale={1.02}
        pose={SNUGGLING_POSE}
        expression="asleep"
        neck={<ScarfTurn firstColorIndex={2} />}
        hasShadow={false}
        isMirrored
      />
      <Scarf points="300,574,50 366,574,50 430,550,50" firstColorIndex={4} />
      <Scarf points="580,550,50 640,576,50 700,578,48" />
      <Pebble
        x={505}
        y={690}
        scale={1.2}
        turnCount={1}
        pose={{
          base: 'sit',
          leftHand: { x: -150, y: -66, bend: 8 },
          rightHand: { x: 146, y: -62, bend: 8 },
          leftFoot: { x: -56, y: 10 },
          rightFoot: { x: 56, y: 10 },
        }}
        expression="joy"
        hasShadow={false}
      />
      <GlossyHeart x={660} y={230} scale={0.3} rotation={14} />
      <HollyBush x={1140} y={960} color="#5A2F7E" snowColor={SCENE_COLORS.snow} />
    </>
  );
}
