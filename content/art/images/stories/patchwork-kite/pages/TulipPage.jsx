import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Flower } from '../../../../scenery/Flower.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { BlurredFields, Lawn } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { CheckedCloth } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const HUGGING_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: 5,
  headTurn: 0.7,
  leftHand: { x: 0, y: -72, bend: -26, layer: 'front' },
  rightHand: { x: 52, y: -92, bend: -34, layer: 'front' },
};
const BUNDLE =
  'M-120-40Q-60-70-20-44Q30-76 70-46Q76 20 60 50Q130 90 170 140Q60 170-20 146Q-90 170-150 136Q-120 80-126 40Q-140 0-120-40Z';

export function TulipPage() {
  return (
    <>
      <BlurredFields lighting="dusk" horizonY={540} vanishingX={800}>
        <Windmill x={1110} y={560} scale={0.3} />
        <Lawn ridge={[700, 690, 710, 720, 700]} />
      </BlurredFields>

      <Vignette opacity={0.5} />
      <Glow x={830} y={560} radius={280} color="#FFD9C9" opacity={0.7} />
      <Juniper
        x={380}
        y={870}
        scale={1.95}
        pose={HUGGING_POSE}
        expression="sad"
        gaze={[1, 0.5]}
        heldRight={
          <CheckedCloth
            d={BUNDLE}
            folds="M-80 60Q-90 100-100 140M-10 60Q0 100-10 140M40 70Q70 110 90 140"
            x={-14}
            y={4}
            scale={0.62}
            rotation={-6}
          />
        }
      />
      <Flower
        x={890}
        y={900}
        scale={4.4}
        rotation={-10}
        kind="tulip"
        color={PALETTE.red}
        stemColor={PALETTE.stem}
      />
      <FieldLadybug x={850} y={468} scale={0.34} rotation={-10} expression="sad" isMirrored />
      <ThoughtBubble x={930} y={260} scale={1.35} tail={[-160, 90]}>
        <Willow x={-44} y={160} scale={0.54} expression="crying" />
        <Kite
          x={66}
          y={-4}
          scale={0.26}
          rotation={16}
          state="torn"
          tail={[
            [20, 280],
            [0, 340],
          ]}
        />
      </ThoughtBubble>
      <CornerLeaves color="#3B3F8F" scale={0.62} />
    </>
  );
}
