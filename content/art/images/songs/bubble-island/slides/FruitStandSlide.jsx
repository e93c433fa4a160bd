import { Crab } from '../../../../props/Crab.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Bay, RainbowBubbles, Sandbank } from '../Bay.jsx';
import { IslandDottie } from '../cast.jsx';
import { FruitStand, Mango } from '../FruitStand.jsx';

export function FruitStandSlide() {
  return (
    <>
      <Bay horizonY={470}>
        <Sun x={110} y={110} scale={0.8} />
      </Bay>
      <Sandbank x={700} y={800} scale={2.3} />
      <FruitStand x={860} y={770} scale={1.02} />
      <Crab x={1090} y={850} scale={0.6} />
      <Mango x={690} y={830} rotation={30} />
      <IslandDottie
        x={290}
        y={860}
        scale={1.62}
        expression="grin"
        gaze={[0.8, -0.4]}
        pose={{
          base: 'hands-on-hips',
          lean: -4,
          headTilt: -4,
          headTurn: 0.3,
          rightHand: { x: 136, y: -206, bend: 22 },
        }}
        heldRight={<GrippedToothbrush rotation={2} scale={1.15} color={COLORS.purple} />}
      />
      <RainbowBubbles area={[220, 50, 300, 110]} count={3} />
      <ForegroundLeaves x={-40} y={930} scale={0.7} />
    </>
  );
}
