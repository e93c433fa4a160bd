import { Leaf } from '../../../../scenery/Leaf.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import { ForegroundCabbages, Garden, TinyBush } from '../Garden.jsx';
import { PALETTE } from '../palette.js';
import { Star } from '../Star.jsx';

const AMAZED_POSE = {
  lean: -6,
  headTilt: -6,
  headTurn: 0.8,
  leftHand: { x: -140, y: -160, bend: 20, gesture: 'open' },
  rightHand: { x: 130, y: -160, bend: 20, gesture: 'open' },
};
const LEAF_AREAS = [
  [400, 600, 400, 120],
  [130, 120, 190, 230],
  [900, 110, 220, 230],
];

export function BushPage() {
  return (
    <>
      <Garden sky="evening" groundY={620} mountainX={110} />
      <Sunburst x={600} y={740} color="#FF8FC4" opacity={0.18} />
      <Glow x={600} y={480} radius={480} color="#FF9A6B" opacity={0.7} />
      <MotionLines
        d="M480 700Q450 660 440 616M540 650Q526 620 524 586M660 650Q680 600 712 566M716 690Q740 650 776 622"
        color={PALETTE.starlight}
      />
      <Star
        x={1005}
        y={670}
        scale={1.95}
        rotation={-2}
        expression="surprised"
        gaze={[-1, -0.8]}
        isFaded
      />
      <Fern
        x={520}
        y={650}
        scale={1.08}
        rotation={-9}
        pose="jump"
        expression="joy"
        hasShadow={false}
      />
      <Dottie
        x={725}
        y={590}
        scale={0.95}
        rotation={17}
        pose="jump"
        expression="joy"
        hasShadow={false}
        isMirrored
      />
      <TinyBush x={605} y={788} />
      {LEAF_AREAS.map((area, index) => (
        <Scatter key={index} area={area} count={8} seed={index} maxRotation={180}>
          <Leaf color="#5FDB9A" scale={0.8} />
        </Scatter>
      ))}
      <Caterpillar x={600} y={745} expression="joy" />
      <Hazel
        x={215}
        y={850}
        scale={1.08}
        pose={AMAZED_POSE}
        expression={{ base: 'surprised', mouth: 'laugh' }}
        gaze={[1, -0.8]}
      />
      <ForegroundCabbages />
    </>
  );
}
