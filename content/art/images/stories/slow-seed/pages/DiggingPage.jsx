import { WateringCan } from '../../../../props/WateringCan.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Biscuit, Earthworm } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush } from '../Garden.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Seed } from '../plant.jsx';
import { Clods, DirtPile, Hole } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunny;
const HOLES = [
  { x: 130, y: 300, scale: 0.5 },
  { x: 420, y: 270, scale: 0.42 },
  { x: 760, y: 280, scale: 0.44 },
  { x: 1080, y: 340, scale: 0.52 },
  { x: 250, y: 430, scale: 0.6 },
  { x: 960, y: 470, scale: 0.64 },
  { x: 70, y: 570, scale: 0.72 },
  { x: 1130, y: 600, scale: 0.72 },
  { x: 190, y: 790, scale: 0.9 },
  { x: 990, y: 780, scale: 0.9 },
];
const DIGGING_POSE = {
  lean: 72,
  headTilt: -50,
  headTurn: 0.4,
  bodyTurn: 0.8,
  offset: [-70, -16],
  tailRotation: -30,
  leftHand: { x: -30, y: -20, bend: 14, gesture: 'spread' },
  rightHand: { x: 70, y: 6, bend: -12, gesture: 'spread' },
  leftFoot: { x: -170, y: -70, rotation: 80, bend: 10 },
  rightFoot: { x: -112, y: -10, bend: 12 },
};

export function DiggingPage() {
  return (
    <>
      <GardenWall colors={SCENE_COLORS} x={-20} y={-20} scale={0.7} columnCount={16} rowCount={7} />
      <RoseBush colors={SCENE_COLORS} x={110} y={220} scale={0.7} />
      <RoseBush colors={SCENE_COLORS} x={1130} y={220} scale={0.7} isMirrored />
      <Lawn colors={SCENE_COLORS} y={205} />
      {HOLES.map((hole, index) => (
        <Transform key={hole.x} {...hole}>
          <DirtPile x={index % 2 ? 110 : -110} y={-22} scale={0.9} />
          <Hole />
        </Transform>
      ))}
      <WateringCan x={950} y={480} scale={0.55} rotation={40} />
      <DirtPile x={400} y={720} scale={1.3} />
      <Hole x={600} y={730} scale={1.5}>
        <Biscuit x={-10} y={10} pose={DIGGING_POSE} expression="laugh" hasShadow={false} isMuddy />
      </Hole>
      <StrokedPath
        d="M370 480Q330 380 250 350M500 370Q470 280 410 230M770 700Q830 680 860 630M800 730Q860 716 896 676"
        color="#FFFFFF"
        width={8}
      />
      <Clods area={[160, 130, 360, 260]} count={20} scaleRange={[0.5, 1.5]} />
      <Clods area={[760, 590, 150, 130]} count={6} color="#B57C50" />
      <StrokedPath d="M560 300Q640 150 800 190" color="#FFFFFF" width={8} strokeDasharray="4 22" />
      <Glow x={890} y={225} radius={170} color="#FFFBE0" opacity={1} />
      <Seed x={890} y={225} rotation={40} expression="surprised" />
      <Earthworm x={990} y={790} expression="grumpy" />
      <CornerLeaves color={PALETTE.foreground} scale={0.55} />
    </>
  );
}
