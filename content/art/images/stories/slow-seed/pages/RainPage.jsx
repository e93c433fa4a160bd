import { Character } from '../../../../characters/Character.jsx';
import { Snail } from '../../../../props/Snail.jsx';
import { Sprout } from '../../../../props/Sprout.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Biscuit, Earthworm, Moss } from '../cast.jsx';
import { GardenSky, GardenWall, Lawn, RoseBush } from '../Garden.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { DirtPile, Hole } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.rainy;
const STAYING_POSE = {
  base: 'sit',
  headTilt: 7,
  headTurn: 0.7,
  leftHand: { x: -62, y: 4, bend: -36, gesture: 'spread' },
  rightHand: { x: 62, y: 4, bend: -36, gesture: 'spread' },
  leftFoot: { x: -52, y: -12, rotation: -12, layer: 'front' },
  rightFoot: { x: 52, y: -12, rotation: 12, layer: 'front' },
};
const SHELTERING_POSE = {
  lean: 3,
  headTilt: -6,
  headTurn: 0.6,
  bodyTurn: 0.4,
  leftHand: { x: 112, y: -96, bend: -16, layer: 'front' },
  rightHand: { x: 132, y: -156, bend: 14, layer: 'front' },
};

function LeafUmbrella() {
  return (
    <g>
      <ShadedPath
        d="M380 270C420 110 760 70 920 290Q850 250 790 272Q720 232 650 258Q580 226 510 258Q440 236 380 270Z"
        fill={PALETTE.leaf}
        lightOffset={[-8, -18]}
      >
        <StrokedPath
          d="M400 250Q640 130 900 270M520 206L570 150M640 192L720 150M750 210L820 200M520 206L570 236M640 192L710 236"
          color={COLORS.lime}
          width={6}
        />
      </ShadedPath>
      <EmphasisLines x={560} y={140} scale={0.5} rotation={-14} color={COLORS.ice} />
      <EmphasisLines x={790} y={166} scale={0.5} rotation={24} color={COLORS.ice} />
    </g>
  );
}

function Rain(scatter) {
  return (
    <Scatter scaleRange={[0.6, 1.3]} opacity={0.6} {...scatter}>
      <StrokedPath d="M0 0L-8 38" color={COLORS.ice} width={5} />
    </Scatter>
  );
}

function Puddle(transform) {
  return (
    <Transform {...transform}>
      <ellipse rx={150} ry={32} fill="#8FC4DE" />
      <Ripples scale={0.8} />
    </Transform>
  );
}

function DiggingThought(transform) {
  return (
    <ThoughtBubble tail={[-180, -20]} {...transform}>
      <Hole x={36} y={62} scale={0.5} />
      <Biscuit x={-14} y={72} scale={0.42} pose="crouch" expression="joy" hasShadow={false} />
      <PolkaDots points="74,24 94,0 76,-22 100,34" radius={8} color={PALETTE.mud} />
    </ThoughtBubble>
  );
}

export function RainPage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={330}>
        <Cloud x={170} y={70} scale={1.5} variant={1} color="#7386B0" />
        <Cloud x={980} y={50} scale={1.6} color="#7386B0" />
      </GardenSky>
      <GardenWall colors={SCENE_COLORS} x={-70} y={340} rowCount={7} />
      <Character
        species="squirrel"
        x={1050}
        y={322}
        scale={0.38}
        pose="run"
        expression="wink"
        hasShadow={false}
      />
      <RoseBush colors={SCENE_COLORS} x={1160} y={680} />
      <Lawn colors={SCENE_COLORS} y={660} />
      <Puddle x={400} y={850} />
      <Puddle x={830} y={860} scale={0.7} />
      <Vignette color="#1D2B5E" opacity={0.45} />
      <Glow x={640} y={520} radius={380} color="#FFF0C0" opacity={0.5} />
      <Moss
        x={215}
        y={780}
        scale={1.15}
        pose={SHELTERING_POSE}
        expression="calm"
        gaze={[1, -0.2]}
        heldRight={
          <StrokedPath d="M-28 90Q30-70 24-190Q20-270 40-310" color={PALETTE.leaf} width={13} />
        }
      />
      <LeafUmbrella />
      <Biscuit
        x={640}
        y={756}
        scale={1.42}
        pose={STAYING_POSE}
        expression={{ base: 'determined', brows: 'flat', mouth: 'chew' }}
        gaze={[1, 0.9]}
      />
      <MotionLines
        d="M462 690l-12 14l12 14l-12 14l12 14M818 690l12 14l-12 14l12 14l-12 14"
        width={6}
      />
      <Glow x={930} y={670} radius={150} color="#F2FFC0" opacity={0.8} />
      <Sprout x={930} y={730} scale={0.75} />
      <DirtPile x={930} y={764} scale={0.6} />
      <Snail x={1070} y={770} scale={0.45} isMirrored />
      <Earthworm x={420} y={770} scale={0.8} expression="joy" />
      <Rain area={[0, 0, 1200, 100]} count={22} />
      <Rain area={[0, 110, 370, 230]} count={14} />
      <Rain area={[0, 350, 90, 450]} count={8} />
      <Rain area={[950, 110, 250, 560]} count={24} />
      <DiggingThought x={1010} y={465} scale={0.9} />
      <CornerLeaves color="#174A5A" scale={0.55} />
    </>
  );
}
