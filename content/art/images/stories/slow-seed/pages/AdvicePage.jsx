import { SleepLetters } from '../../../../props/SleepLetters.jsx';
import { Canopy } from '../../../../scenery/Canopy.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FlowerPatch } from '../../../../scenery/FlowerPatch.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Biscuit, Earthworm, Moss } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush, GardenSky } from '../Garden.jsx';
import { Birdhouse } from '../ornaments.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Seed } from '../plant.jsx';
import { Clods, DirtPile } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.sunny;
const PATTING_POSE = {
  base: 'crouch',
  lean: 12,
  headTilt: -10,
  leftHand: { x: 20, y: -70 },
  rightHand: { x: 160, y: -58, bend: -12, gesture: 'spread', layer: 'front' },
};
const LISTENING_POSE = {
  base: 'sit',
  headTilt: -20,
  headTurn: 0.5,
  leftHand: { x: -26, y: -30 },
  rightHand: { x: 26, y: -30 },
};

function SoilCutaway() {
  return (
    <g>
      <Hill ridge={[618, 624, 612, 624, 616]} color={PALETTE.soil} bottomColor={PALETTE.mud} />
      <Hill ridge={[790, 820, 840, 800, 820]} color={PALETTE.mud} bottomColor={PALETTE.hole} />
      <StrokedPath
        d="M0 616H470M750 616H1200"
        color={SCENE_COLORS.lawn}
        width={30}
        strokeDasharray="0 24"
      />
      <StrokedPath
        d="M70 634Q90 700 60 770M78 690L130 740M74 670L30 700M1130 634Q1110 690 1140 750M1120 680L1080 716"
        color={COLORS.tan}
        width={6}
      />
      <Clods area={[0, 660, 1200, 230]} count={30} color="#A87450" />
      <Transform x={930} y={730} rotation={-14}>
        <StrokedPath d="M-44 0H44" color={COLORS.cream} width={22} />
        <PolkaDots points="-50,-12 -50,12 50,-12 50,12" radius={16} color={COLORS.cream} />
      </Transform>
      <ellipse cx={290} cy={716} rx={62} ry={56} fill={PALETTE.hole} />
      <Earthworm x={290} y={758} scale={0.9} />
      <ellipse cx={610} cy={706} rx={108} ry={70} fill={PALETTE.hole} />
      <Glow x={610} y={700} radius={190} />
      <Seed x={612} y={706} rotation={-48} scale={0.92} />
      <SleepLetters x={730} y={670} scale={0.36} />
    </g>
  );
}

export function AdvicePage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={330}>
        <Cloud x={620} y={130} scale={0.7} />
      </GardenSky>
      <Birdhouse x={130} y={420} scale={0.9} />
      <GardenWall colors={SCENE_COLORS} x={-20} y={340} scale={0.8} columnCount={14} rowCount={6} />
      <RoseBush colors={SCENE_COLORS} x={1130} y={570} />
      <Lawn colors={SCENE_COLORS} y={550} />
      <FlowerPatch area={[20, 570, 170, 30]} count={4} />

      <SoilCutaway />
      <DirtPile x={610} y={616} scale={1.2} />
      <Moss x={350} y={604} scale={1.25} pose={PATTING_POSE} expression="calm" gaze={[1, 0]} />
      <StrokedPath d="M596 490Q616 494 626 510M606 464Q640 470 654 498" color="#FFFFFF" width={7} />
      <Biscuit
        x={880}
        y={602}
        scale={1.3}
        pose={LISTENING_POSE}
        expression="thinking"
        gaze={[1, 0.2]}
        isMirrored
        isMuddy
      />
      <Canopy x={-60} y={-90} color={PALETTE.foreground} scale={0.85} />
    </>
  );
}
