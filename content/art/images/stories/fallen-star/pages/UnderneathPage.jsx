import { Droplet } from '../../../../props/Droplet.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import { CloudSea, Highlands, NightPine, Slope } from '../Highlands.jsx';
import { Star } from '../Star.jsx';

const BUCKLING_POSE = {
  base: 'carry',
  offset: [0, 24],
  lean: -4,
  headTilt: 9,
  headTurn: 0.2,
  leftHand: { x: -146, y: -296, bend: 38, gesture: 'spread' },
  rightHand: { x: 146, y: -278, bend: 38, gesture: 'spread' },
  leftFoot: { x: -76, bend: 18 },
  rightFoot: { x: 80, bend: 18 },
};
const OFFERING_POSE = {
  lean: 6,
  headTilt: -4,
  headTurn: 0.7,
  bodyTurn: 0.7,
  leftHand: { x: 74, y: -84, bend: -16 },
  rightHand: { x: 166, y: -150, bend: 12, gesture: 'open', layer: 'back' },
  leftFoot: { x: -58, y: -8, rotation: 26 },
};

const STAR = { x: 598, y: 248, scale: 2.5, rotation: 4, expression: 'scared', gaze: [0, 1] };

export function UnderneathPage() {
  return (
    <>
      <Highlands sky="evening" horizonY={720} />
      <CloudSea y={700} color="#A070CC" />
      <Slope ridge={[790, 765, 750, 725, 690]} />
      <Star {...STAR} />
      <Hazel
        x={585}
        y={785}
        scale={1.02}
        pose={BUCKLING_POSE}
        expression={{ base: 'strain', brows: 'worried', mouth: 'smile', effect: 'flush' }}
        gaze={[1, 0]}
      />
      {/* The second copy covers Hazel's spikes, while the halo stays behind her. */}
      <Star {...STAR} hasHalo={false} />
      <MotionLines
        d="M456 720l-12 14l12 14l-12 14M720 712l12 14l-12 14l12 14M340 150Q310 170 304 204M850 170Q884 190 888 226M884 150Q914 170 920 204"
        width={6}
      />
      <Droplet x={392} y={580} rotation={70} scale={0.8} color={COLORS.sky} />
      <Droplet x={790} y={530} rotation={-70} scale={0.8} color={COLORS.sky} />
      <Fern
        x={205}
        y={805}
        scale={1.1}
        pose={OFFERING_POSE}
        expression={{ base: 'worried', mouth: 'round' }}
        gaze={[1, 0.2]}
      />
      <Dottie
        x={975}
        y={750}
        scale={1.02}
        pose={OFFERING_POSE}
        expression="worried"
        gaze={[1, 0.2]}
        isMirrored
      />
      <Caterpillar x={800} y={765} expression="surprised" isMirrored />
      <NightPine x={1170} y={1040} scale={0.9} />
      <NightPine x={20} y={1080} scale={0.7} />
    </>
  );
}
