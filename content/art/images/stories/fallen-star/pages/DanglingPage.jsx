import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import { CloudSea, Highlands, NightPine, Summit } from '../Highlands.jsx';
import { Star, Stardust } from '../Star.jsx';

const DANGLING_POSE = {
  headTilt: -12,
  leftHand: { x: -160, y: -160, bend: 16, gesture: 'open' },
  rightHand: { x: 140, y: -372, bend: 40, layer: 'front' },
  leftFoot: { x: -56, y: 6, rotation: -36 },
  rightFoot: { x: 50, y: -10, rotation: 40 },
};
const CATCHING_POSE = {
  base: 'reach',
  lean: 4,
  leftHand: { x: -130, y: -176, bend: 14, gesture: 'open' },
  rightHand: { x: 170, y: -150, layer: 'back' },
};
const STAR_FAMILY = [
  { x: 170, y: 230, scale: 0.85, rotation: -14, expression: 'joy' },
  { x: 350, y: 150, scale: 0.5, rotation: 12, expression: 'happy' },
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
      <Star x={735} y={215} scale={2.1} rotation={-14} expression="joy" />
      {STAR_FAMILY.map((star) => (
        <Star key={star.x} {...star} />
      ))}
      <Hazel
        x={568}
        y={696}
        scale={0.82}
        pose={DANGLING_POSE}
        expression={{ base: 'happy', brows: 'raised', mouth: 'laugh' }}
        gaze={[-0.6, 0.8]}
        hasShadow={false}
      />
      <MotionLines d="M510 730Q570 756 640 730" width={6} />
      <Fern x={265} y={870} scale={1} pose={CATCHING_POSE} gaze={[1, -0.8]} />
      <Dottie x={850} y={865} scale={0.98} pose={CATCHING_POSE} gaze={[1, -0.8]} isMirrored />
      <Caterpillar x={570} y={835} expression="joy" isMirrored />
      <NightPine x={1160} y={1040} scale={0.9} />
    </>
  );
}
