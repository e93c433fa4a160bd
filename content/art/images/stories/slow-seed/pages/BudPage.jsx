import { Butterfly } from '../../../../props/Butterfly.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Biscuit, Earthworm, Moss, WagLines } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush, GardenSky } from '../Garden.jsx';
import { Flowerpot, Trellis } from '../ornaments.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Bud, Vine } from '../plant.jsx';
import { DirtPile } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunny;
const VINE_POINTS = [
  [650, 860],
  [700, 690],
  [630, 500],
  [680, 320],
];
const GAZING_POSE = {
  base: 'sit',
  lean: -4,
  headTilt: -17,
  headTurn: 0.7,
  tailRotation: 14,
  leftHand: { x: -12, y: -96, layer: 'front' },
  rightHand: { x: 30, y: -100, layer: 'front' },
};

export function BudPage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={560}>
        <Sunburst x={690} y={230} opacity={0.2} />
        <Sun x={130} y={150} scale={0.9} />
        <Cloud x={1050} y={130} variant={1} scale={0.9} />
      </GardenSky>
      <g transform="translate(-40 480) skewY(-8)">
        <GardenWall colors={SCENE_COLORS} rowCount={11} />
      </g>
      <RoseBush colors={SCENE_COLORS} x={1160} y={820} scale={1.2} />
      <Lawn colors={SCENE_COLORS} y={800} />
      <Trellis x={660} y={810} />
      <Vine points={VINE_POINTS} leafCount={9} leafScaleRange={[1.3, 0.7]} />
      <Bud x={680} y={326} rotation={10} scale={1.15} />
      <DirtPile x={650} y={890} />
      <Biscuit x={335} y={860} scale={1.5} pose={GAZING_POSE} expression="happy" gaze={[1, -1]} />
      <WagLines x={140} y={716} />
      <Moss
        x={970}
        y={860}
        scale={1.15}
        pose={{ base: 'hands-behind', headTilt: -18, headTurn: 0.6 }}
        expression="calm"
        gaze={[1, -1]}
        isMirrored
      />
      <Butterfly x={460} y={250} scale={0.36} rotation={20} />
      <Flowerpot x={930} y={322} scale={0.85} rotation={-8}>
        <Earthworm expression="surprised" />
      </Flowerpot>
      <CornerLeaves color={PALETTE.foreground} scale={0.45} />
    </>
  );
}
