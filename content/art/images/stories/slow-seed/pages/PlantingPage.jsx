import { WateringCan } from '../../../../props/WateringCan.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Flower } from '../../../../scenery/Flower.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Biscuit, Earthworm } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush, GardenSky } from '../Garden.jsx';
import { Flowerpot } from '../ornaments.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Seed } from '../plant.jsx';
import { Hole } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunny;
const COMMANDING_POSE = {
  base: 'point',
  lean: 10,
  headTilt: 0,
  headTurn: 0.7,
  rightHand: { x: 160, y: -108, bend: -10 },
  leftFoot: { x: -54 },
  rightFoot: { x: 50 },
};

export function PlantingPage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={400}>
        <Sun x={120} y={130} scale={0.8} />
        <Cloud x={520} y={110} scale={0.7} variant={1} />
      </GardenSky>
      <GardenWall colors={SCENE_COLORS} x={-30} y={400} rowCount={5} />
      <Flowerpot x={1040} y={378}>
        <Flower kind="tulip" color={COLORS.gold} />
      </Flowerpot>
      <Flowerpot x={150} y={378} scale={0.8} color={COLORS.purple}>
        <Flower />
      </Flowerpot>
      <RoseBush colors={SCENE_COLORS} x={80} y={640} />
      <RoseBush colors={SCENE_COLORS} x={1150} y={640} scale={0.9} isMirrored />
      <Lawn colors={SCENE_COLORS} y={620} />
      <LightRays x={120} y={130} rotation={-46} opacity={0.25} length={1000} />
      <Hole x={785} y={724} scale={1.1}>
        <Seed y={-32} expression="happy" />
      </Hole>
      <CastShadow x={1020} y={734} radius={100} />
      <WateringCan x={1020} y={734} scale={0.95} isMirrored />
      <Biscuit
        x={380}
        y={790}
        scale={1.55}
        pose={COMMANDING_POSE}
        expression={{ base: 'sing', eyes: 'open' }}
        gaze={[1, 0.9]}
      />
      <ThoughtBubble x={830} y={245} scale={0.92} tail={[-190, 40]}>
        <Flower y={86} scale={1.65} color={COLORS.pink} />
      </ThoughtBubble>
      <Earthworm x={580} y={780} scale={0.85} />
      <CornerLeaves color={PALETTE.foreground} scale={0.65} />
    </>
  );
}
