import { Bunting } from '../../../../scenery/Bunting.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Playmate } from '../cast.jsx';
import { Playroom, RainbowRug, RoundMirror, StackingRings } from '../Playroom.jsx';

const POSE = {
  leftHand: { x: -146, y: -176, bend: 20, gesture: 'open' },
  rightHand: { x: 146, y: -176, bend: 20, gesture: 'open' },
};

export function MirrorSlide() {
  return (
    <>
      <Playroom colors={['#FF9DBE', '#FFE0D6']} floorY={720} />
      <Glow x={100} y={100} radius={600} color="#FFF6C2" />
      <Bunting start={[-20, 130]} end={[520, -10]} count={5} scale={1.3} />
      <RainbowRug x={300} y={860} />
      <StackingRings x={1120} y={840} />
      <RoundMirror x={780} y={430}>
        <Playmate
          species="bear"
          y={420}
          scale={1.62}
          isMirrored
          pose={POSE}
          expression="open-wide"
          headTurn={0.2}
          gaze={[0.5, 0.4]}
        />
      </RoundMirror>
      <Twinkles points="684,506 866,580 858,500 690,596" color={COLORS.lemon} scale={1.6} />
      <Playmate
        species="bear"
        x={250}
        y={860}
        scale={1.35}
        expression="open-wide"
        gaze={[1, -0.2]}
        pose={{
          ...POSE,
          lean: 5,
          headTilt: -8,
          headTurn: 1,
          bodyTurn: 0.7,
          leftFoot: { x: -70, y: -20, rotation: 40 },
        }}
      />
      <EmphasisLines x={270} y={310} scale={1.3} />
    </>
  );
}
