import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import { CloudSea, Highlands, NightPine, Summit } from '../Highlands.jsx';
import { Star, Stardust } from '../Star.jsx';

const DANGLING_POSE = {
  headTilt: -34,
  bodyTurn: 0.8,
  leftHand: { x: 84, y: -244, bend: -34, layer: 'front' },
  rightHand: { x: 128, y: -250, bend: 16, layer: 'back' },
  leftFoot: { x: -46, y: 22, rotation: 70 },
  rightFoot: { x: 34, y: 14, bend: 10, rotation: 44 },
};
const CATCHING_POSE = {
  base: 'walk',
  lean: 2,
  headTilt: -14,
  leftHand: { x: 92, y: -104, bend: -16, gesture: 'open', layer: 'front' },
  rightHand: { x: 156, y: -150, bend: 16, gesture: 'open' },
};
const STAR_FAMILY = [
  { x: 170, y: 230, scale: 0.85, rotation: -14, expression: 'joy' },
  { x: 340, y: 130, scale: 0.5, rotation: 12, expression: 'happy' },
  { x: 1060, y: 200, scale: 0.7, rotation: 16, expression: 'laugh' },
  { x: 1050, y: 390, scale: 0.42, rotation: -10, expression: 'wink' },
];

export function DanglingPage() {
  return (
    <>
      <Highlands sky="radiant" horizonY={860} />
      <Sunburst x={740} y={220} opacity={0.07} />
      <Blur radius={18}>
        <StrokedPath
          d="M-60 470C200 200 420 520 700 380S1060 200 1260 330"
          color="#5FF5D0"
          width={70}
          opacity={0.35}
        />
      </Blur>
      <Stardust area={[0, 40, 1200, 520]} count={30} />

      <CloudSea y={800} color="#B9B0F2" />
      <Summit x={570} y={860} scale={2.5} />
      <Star x={700} y={205} scale={1.9} rotation={-24} expression="joy" />
      {STAR_FAMILY.map((star) => (
        <Star key={star.x} {...star} />
      ))}
      <Hazel
        x={572}
        y={596}
        scale={0.82}
        rotation={3}
        pose={DANGLING_POSE}
        expression={{ base: 'happy', brows: 'raised', mouth: 'laugh' }}
        gaze={[-0.6, 0.8]}
        hasShadow={false}
      />
      <MotionLines
        d="M474 520Q470 570 500 606M444 534Q442 584 470 618M668 510Q678 556 654 594"
        width={7}
      />
      <CastShadow x={580} y={830} radius={70} />
      <Fern x={290} y={860} scale={0.92} pose={CATCHING_POSE} gaze={[1, -0.8]} />
      <Dottie x={860} y={855} scale={0.92} pose={CATCHING_POSE} gaze={[1, -0.8]} isMirrored />
      <Caterpillar x={690} y={870} expression="joy" isMirrored />
      <NightPine x={1160} y={1040} scale={0.9} />
    </>
  );
}
