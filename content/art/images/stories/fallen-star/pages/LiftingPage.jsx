import { Moon } from '../../../../scenery/Moon.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import { CloudSea, Highlands, NightPine, Summit } from '../Highlands.jsx';
import { PALETTE } from '../palette.js';
import { Star, Stardust } from '../Star.jsx';

const BASE_POSE = {
  base: 'carry',
  offset: [0, 16],
  leftHand: { x: -150, y: -190, bend: 20 },
  rightHand: { x: 150, y: -170, bend: 20 },
  leftFoot: { x: -70, bend: 14 },
  rightFoot: { x: 70, bend: 14 },
};
const BALANCING_POSE = {
  lean: 6,
  headTilt: -6,
  leftHand: { x: -160, y: -170, bend: 10 },
  rightHand: { x: 164, y: -120, bend: 10 },
};
const LIFTING_POSE = {
  base: 'reach',
  headTilt: -26,
  leftHand: { x: 140, y: -124, bend: -20, gesture: 'spread', layer: 'front' },
  rightHand: { x: 176, y: -186, gesture: 'spread', layer: 'back' },
  leftFoot: { x: -90, y: -36 },
  rightFoot: { x: 10, y: 0 },
};

export function LiftingPage() {
  return (
    <>
      <Highlands sky="midnight" horizonY={840} />
      <Glow x={820} y={250} radius={720} color="#9A5BE0" opacity={0.8} />
      <Sunburst x={820} y={250} color="#FF8FC4" opacity={0.1} />
      <Moon x={1070} y={560} scale={0.6} isCrescent />
      <Star x={150} y={330} scale={0.62} rotation={-12} expression="surprised" gaze={[1, 0]} />
      <Star x={290} y={200} scale={0.42} rotation={12} expression="happy" gaze={[1, 0]} />
      <CloudSea y={790} color="#7A62C9" />
      <Summit x={450} y={835} scale={1.15} />
      <Star x={835} y={205} scale={2} rotation={26} expression="joy" />
      <Fern x={440} y={850} scale={0.84} rotation={5} pose={BASE_POSE} gaze={[0.6, -1]} />
      <Dottie
        x={466}
        y={562}
        scale={0.64}
        rotation={14}
        pose={BALANCING_POSE}
        gaze={[0.6, -1]}
        hasShadow={false}
      />
      <Hazel
        x={548}
        y={346}
        scale={0.66}
        rotation={12}
        pose={LIFTING_POSE}
        expression="joy"
        hasShadow={false}
      />
      <Stardust area={[700, 500, 280, 140]} />
      <MotionLines d="M720 470V400M770 520V440M950 480V400" color={PALETTE.starlight} />
      <Caterpillar x={580} y={830} expression="joy" />
      <NightPine x={1130} y={1040} scale={0.9} />
      <NightPine x={40} y={1060} scale={0.8} />
    </>
  );
}
