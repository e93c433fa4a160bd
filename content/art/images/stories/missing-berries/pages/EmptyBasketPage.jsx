import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Basket, Pie, RollingPin, Table } from '../baking.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { GardenWindow, Stove } from '../kitchen/furniture.jsx';
import { Beam, KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { QuestionMark } from '../QuestionMark.jsx';

const DISMAYED_POSE = {
  lean: 5,
  headTilt: 4,
  headTurn: 0.5,
  leftHand: { x: -52, y: -190, bend: 30, gesture: 'spread', layer: 'front' },
  rightHand: { x: 112, y: -186, bend: 30, gesture: 'spread', layer: 'front' },
};

export function EmptyBasketPage() {
  return (
    <>
      <Room floorY={700} />
      <GardenWindow x={130} y={320} scale={0.95} />
      <Stove x={1090} y={730} isMirrored />
      <Beam herbPositions={[1040]} />
      <LightRays x={90} y={230} rotation={-58} length={1000} />
      <Poppy x={450} y={770} scale={1.5} pose={DISMAYED_POSE} expression="scared" gaze={[1, 0.8]} />
      <Table x={600} y={745} scale={1.2} />
      <CastShadow x={850} y={735} radius={170} />
      <Basket x={850} y={735} scale={1.2} />
      <QuestionMark x={850} y={590} scale={1.05} rotation={8} />
      <ThoughtBubble x={850} y={255} scale={0.9} tail={[-178, 104]} color="#FFFFFF">
        <Basket y={70} scale={0.58} isFull />
      </ThoughtBubble>
      <Pie x={260} y={760} scale={0.95} />
      <RollingPin x={560} y={728} rotation={-9} />
      <KitchenBee x={1050} y={350} isMirrored />
      <Vignette color={PALETTE.dusk} opacity={0.32} />
    </>
  );
}
