import { Glow } from '../../../../shared/Glow.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Basket } from '../baking.jsx';
import { MagnifyingGlass, Olive } from '../cast/Olive.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { Doorway, JamShelf } from '../kitchen/furniture.jsx';
import { Groceries } from '../kitchen/Groceries.jsx';
import { Beam, KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { JuiceDrip } from '../stains.jsx';

const GRAND_POSE = {
  lean: -4,
  headTilt: -5,
  headTurn: 0.35,
  rightHand: { x: 146, y: -196, bend: 18 },
  leftFoot: { x: -48 },
  rightFoot: { x: 54 },
};
const SHOWING_POSE = {
  lean: 3,
  headTurn: 0.8,
  headTilt: -7,
  bodyTurn: 0.6,
  leftHand: { x: 72, y: -112, bend: -26, layer: 'front' },
  rightHand: { x: 160, y: -130, bend: 14, layer: 'back' },
};

export function DetectivePage() {
  return (
    <>
      <Room floorY={680} vanishingX={820} />
      <JamShelf x={440} y={190} jarCount={3} />
      <Doorway x={850} y={684} scale={1.15} />
      <Beam herbPositions={[70]} panPositions={[190]} />
      <Vignette x={820} color={PALETTE.dusk} opacity={0.32} />
      <Glow x={850} y={400} radius={330} color="#FFFFFF" opacity={0.9} />
      <JuiceDrip x={960} y={728} scale={0.6} />
      <Olive
        x={850}
        y={715}
        scale={1.3}
        pose={GRAND_POSE}
        expression={{ base: 'happy', brows: ['flat', 'raised'] }}
        gaze={[0.9, 0.3]}
        heldRight={<MagnifyingGlass rotation={22} scale={0.9} />}
        isMirrored
      />
      <Twinkles points="520,330 660,230" color="#FFFFFF" scale={1.5} />
      <Poppy
        x={250}
        y={850}
        scale={1.36}
        pose={SHOWING_POSE}
        expression="worried"
        gaze={[1, -0.4]}
        heldLeft={<Basket x={100} y={76} scale={0.72} rotation={-4} />}
      />
      <KitchenBee x={1090} y={250} isMirrored />
      <Groceries x={1220} y={935} scale={0.9} isMirrored />
    </>
  );
}
