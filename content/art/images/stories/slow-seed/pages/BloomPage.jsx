import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Biscuit, Earthworm, Moss } from '../cast.jsx';
import { GardenWall, Lawn, RoseBush, GardenSky } from '../Garden.jsx';
import { DinnerBowl } from '../ornaments.jsx';
import { GARDEN_COLORS, PALETTE } from '../palette.js';
import { Bloom, HeartLeaf, Vine } from '../plant.jsx';
import { DirtPile } from '../soil.jsx';

const SCENE_COLORS = GARDEN_COLORS.night;
const VINE_POINTS = [
  [680, 800],
  [650, 690],
  [690, 560],
  [660, 420],
];
const PATTING_POSE = {
  lean: 5,
  headTilt: -13,
  headTurn: 0.6,
  bodyTurn: 0.4,
  tailRotation: 12,
  leftHand: { x: -130, y: -150, bend: 14, gesture: 'open' },
  rightHand: { x: 160, y: -136, bend: -10, gesture: 'spread' },
  leftFoot: { x: -56, y: -14, rotation: 36 },
};

export function BloomPage() {
  return (
    <>
      <GardenSky colors={SCENE_COLORS} horizonY={400}>
        <StarField area={[0, 0, 1200, 330]} />
      </GardenSky>
      <GardenWall colors={SCENE_COLORS} x={-50} y={410} rowCount={7} />
      <Tint color={SCENE_COLORS.trees} amount={0.4}>
        <RoseBush colors={SCENE_COLORS} x={50} y={740} isAsleep />
        <RoseBush colors={SCENE_COLORS} x={1170} y={740} isAsleep />
      </Tint>
      <Lawn colors={SCENE_COLORS} y={720} />
      <Vignette color="#0E0C3E" opacity={0.45} />
      <Moon x={190} y={220} scale={1.05} />
      <Glow x={680} y={340} radius={560} color={PALETTE.moonlight} opacity={0.85} />
      <Glow x={660} y={790} radius={520} radiusY={90} color={PALETTE.moonlight} opacity={0.5} />
      <HeartLeaf x={656} y={690} scale={1.4} rotation={-84} color={COLORS.green} />
      <Vine points={VINE_POINTS} leafCount={3} leafScaleRange={[0.85, 1]} />
      <DirtPile x={680} y={826} scale={0.8} />
      <Bloom x={690} y={345} scale={1.36} rotation={-8} />
      <Biscuit x={300} y={810} scale={1.35} pose={PATTING_POSE} expression="joy" />
      <Moss
        x={980}
        y={810}
        scale={1.1}
        pose={{ base: 'hold', lean: -4, headTilt: -12, headTurn: 0.6 }}
        expression="surprised"
        gaze={[1, -0.8]}
        isMirrored
      />
      <Twinkles points="440,190 930,170 980,270 520,110 860,90" color={COLORS.lemon} scale={1.2} />
      <Fireflies area={[1000, 120, 180, 260]} count={4} />
      <DinnerBowl x={510} y={850} scale={0.85} />
      <Earthworm x={820} y={800} scale={0.85} expression="joy" />
      <CornerLeaves color="#101C55" scale={0.6} />
    </>
  );
}
