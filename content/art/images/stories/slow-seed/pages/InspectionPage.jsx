import { Cloud } from '../../../../scenery/Cloud.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { TreeLine } from '../../../../scenery/TreeLine.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Biscuit, Earthworm } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush } from '../Garden.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Seed } from '../plant.jsx';
import { Clods, DirtPile } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunny;
const INSPECTING_POSE = {
  lean: 5,
  headTilt: 4,
  headTurn: 0.9,
  bodyTurn: 0.4,
  tailRotation: -40,
  leftHand: { x: -70, y: -60 },
  rightHand: { x: 172, y: -162, bend: 32, layer: 'back' },
};

export function InspectionPage() {
  return (
    <>
      <Sky colors={SCENE_COLORS.sky} height={900} horizonY={440} />
      <rect y={440} width={1200} height={460} fill={SCENE_COLORS.brick} />
      <Blur radius={5}>
        <Cloud x={1010} y={150} scale={1.2} />
        <TreeLine y={470} color={SCENE_COLORS.trees} />
        <GardenWall
          colors={SCENE_COLORS}
          x={-60}
          y={440}
          scale={1.6}
          columnCount={8}
          rowCount={6}
        />
        <RoseBush colors={SCENE_COLORS} x={1130} y={840} scale={1.5} />
      </Blur>
      <Lawn colors={SCENE_COLORS} y={810} />
      <DirtPile x={130} y={900} scale={2.1} />
      <StrokedPath
        d="M100 700Q60 520 110 380M170 660Q150 560 170 480"
        color="#FFFFFF"
        width={8}
        opacity={0.8}
      />
      <Clods area={[20, 80, 220, 560]} count={16} scaleRange={[0.5, 1.6]} />
      <Clods area={[260, 20, 600, 90]} count={7} seed={3} />
      <Glow x={880} y={480} radius={280} color="#FFF6C4" opacity={0.95} />
      <Biscuit
        x={440}
        y={1090}
        scale={2.7}
        pose={INSPECTING_POSE}
        gaze={[1, 0.3]}
        heldRight={<Seed x={4} y={-54} scale={0.72} rotation={8} expression="surprised" />}
        isMuddy
      />
      <Clods area={[880, 650, 90, 170]} count={5} scaleRange={[0.4, 0.8]} />
      <EmphasisLines x={1000} y={380} rotation={34} scale={1.2} />
      <Earthworm x={130} y={756} expression="surprised" />
      <ForegroundLeaves x={1210} y={910} scale={0.8} color={PALETTE.foreground} isMirrored />
    </>
  );
}
