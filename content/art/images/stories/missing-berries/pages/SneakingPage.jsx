import { INK } from '../../../../characters/palette.js';
import { SPECIES } from '../../../../characters/species/index.js';
import { Droplet } from '../../../../props/Droplet.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Basket } from '../baking.jsx';
import { BlueWing, MagnifyingGlass, Olive } from '../cast/Olive.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { Ziggy } from '../cast/Ziggy.jsx';
import { Doorway, GardenWindow, JamShelf } from '../kitchen/furniture.jsx';
import { Groceries } from '../kitchen/Groceries.jsx';
import { Beam, KitchenBee, Room } from '../kitchen/Room.jsx';
import { QuestionMark } from '../QuestionMark.jsx';
import { JuiceDrip } from '../stains.jsx';

const PUZZLED_POSE = {
  base: 'think',
  headTilt: 7,
  headTurn: 0.2,
  leftHand: { x: -150, y: -104, bend: -10 },
};
const COUNTING_POSE = {
  headTilt: -5,
  headTurn: 0.3,
  leftHand: { x: -14, y: -84, bend: -20, gesture: 'spread' },
  rightHand: { x: 104, y: -92, bend: 18, gesture: 'spread' },
};
const TIPTOE_POSE = {
  lean: 11,
  headTilt: -14,
  headTurn: -0.4,
  bodyTurn: 0.5,
  offset: [0, -16],
  rightHand: { x: 124, y: -130, bend: 14 },
  leftFoot: { x: -34, y: -10, rotation: 36 },
  rightFoot: { x: 90, y: -24, bend: 18, rotation: 14 },
};

export function SneakingPage() {
  return (
    <>
      <Room floorY={590} vanishingX={400} />
      <GardenWindow x={140} y={220} scale={0.62} />
      <JamShelf x={680} y={160} jarCount={3} scale={0.8} />
      <Beam herbPositions={[850]} />
      <Vignette x={460} color="#7A3A8F" opacity={0.4} />
      <Doorway x={1010} y={594} scale={0.8} />
      <Poppy
        x={425}
        y={665}
        scale={1.15}
        pose={PUZZLED_POSE}
        expression="thinking"
        gaze={[0.4, 1]}
      />
      <Ziggy x={250} y={705} scale={0.86} pose={COUNTING_POSE} expression="calm" gaze={[1, -0.6]} />
      <ShadedOval x={190} y={592} rx={22} ry={20} fill={SPECIES.panda.colors.paw}>
        <StrokedPath d="M8 0H24M4 11H20" color={INK} width={3} />
      </ShadedOval>
      <CastShadow x={485} y={800} radius={125} />
      <Basket x={480} y={800} scale={0.9} />
      <QuestionMark x={625} y={350} rotation={12} />
      <BlueWing x={790} y={625} scale={0.64} rotation={6} />
      <JuiceDrip x={656} y={752} scale={0.8} height={150} />
      <Olive
        x={830}
        y={775}
        scale={1.2}
        pose={TIPTOE_POSE}
        expression="guilty"
        gaze={[-0.7, -1]}
        heldRight={<MagnifyingGlass rotation={130} scale={0.6} />}
        glasses={<Droplet x={108} y={-24} color="#A8E8FF" />}
      />
      <KitchenBee x={1050} y={280} isMirrored />
      <Groceries x={-30} y={950} scale={0.9} />
    </>
  );
}
