import { Cloud } from '../../../../scenery/Cloud.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Biscuit, Earthworm, Moss } from '../cast.jsx';
import { GardenWall, RoseBush, GardenSky } from '../Garden.jsx';
import { Flowerpot } from '../ornaments.jsx';
import { GARDEN_COLORS } from '../palette.js';
import { Bud, Vine } from '../plant.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunset;
const VINE_POINTS = [
  [900, 940],
  [950, 780],
  [995, 620],
  [950, 490],
];
const PEACEFUL_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: 6,
  headTurn: 0.8,
  leftHand: { x: -96, y: -20, bend: -8 },
  rightHand: { x: 22, y: -48 },
  leftFoot: { x: -44, y: 22 },
  rightFoot: { x: 62, y: 18 },
};
const YAWNING_POSE = {
  base: 'sit',
  lean: -5,
  headTilt: -8,
  leftHand: { x: -160, y: -150, bend: 14 },
  rightHand: { x: 136, y: -190, bend: 14 },
  leftFoot: { x: -56, y: 20 },
  rightFoot: { x: 56, y: 20 },
};

export function WaitingPage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={760}>
        <Glow x={820} y={660} radius={420} opacity={0.9} />
        <circle cx={820} cy={670} r={130} fill="#FFF3B8" />
        <StarField area={[0, 0, 1200, 130]} count={14} />
        <Cloud x={180} y={190} variant={1} color="#FF9D94" />
        <Cloud x={1060} y={230} scale={0.8} variant={1} color="#FFB08A" />
        <DistantBirds area={[760, 110, 200, 110]} color="#7A3670" />
      </GardenSky>
      <GardenWall colors={SCENE_COLORS} x={-40} y={720} scale={1.3} rowCount={3} />
      <Vine points={VINE_POINTS} leafCount={6} leafScaleRange={[1, 0.7]} color="#5FAE58" />
      <Bud x={954} y={496} rotation={-14} scale={1.35} />
      <Tint color="#FF8A3D" amount={0.1}>
        <Moss
          x={255}
          y={700}
          scale={1.12}
          pose={YAWNING_POSE}
          expression="yawn"
          hasShadow={false}
        />
        <Biscuit
          x={600}
          y={700}
          scale={1.42}
          pose={PEACEFUL_POSE}
          expression="calm"
          gaze={[1, 0]}
          hasShadow={false}
        />
      </Tint>
      <Flowerpot x={1120} y={692} color={COLORS.purple}>
        <Earthworm expression="asleep" />
      </Flowerpot>
      <RoseBush colors={SCENE_COLORS} x={70} y={960} scale={1.35} isAsleep />
      <RoseBush colors={SCENE_COLORS} x={1150} y={990} scale={1.25} isAsleep isMirrored />
    </>
  );
}
