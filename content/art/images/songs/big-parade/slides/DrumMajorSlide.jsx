import { BassDrum } from '../../../../props/BassDrum.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Confetti } from '../../../../scenery/Confetti.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { BandMember, DrumMallet, MARCH_POSE } from '../cast.jsx';
import { FlowerBeds, Street, StreetFlags } from '../Street.jsx';

export function DrumMajorSlide() {
  return (
    <>
      <Street shopScale={0.7} />
      <StreetFlags />
      <Confetti area={[0, 120, 1200, 420]} count={20} />
      <BandMember
        species="mouse"
        x={150}
        y={740}
        scale={0.7}
        expression="joy"
        pose={{ ...MARCH_POSE, leftHand: { x: -20, y: -96, bend: -20 } }}
        neck={<BassDrum x={76} y={76} scale={0.72} />}
        heldLeft={<DrumMallet rotation={86} />}
      />
      <BandMember species="duck" x={385} y={785} scale={0.88} expression="joy" pose={MARCH_POSE} />
      <BandMember
        species="elephant"
        x={745}
        y={810}
        scale={1.4}
        expression="happy"
        trunk={[
          [0, 60],
          [-34, 96],
          [-84, 76],
        ]}
        pose={{ ...MARCH_POSE, headTurn: 0, rightHand: { x: 176, y: -226, bend: 26 } }}
        heldRight={<GrippedToothbrush rotation={14} scale={1.2} color={COLORS.purple} />}
      />
      <Twinkles points="1130,330 1120,420" color="#FFFFFF" scale={1.5} />
      <FlowerBeds />
    </>
  );
}
