import { Blueberry } from '../../../../props/Blueberry.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { SpeechBubble } from '../../../../shared/SpeechBubble.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { Ziggy } from '../cast/Ziggy.jsx';
import { JamShelf } from '../kitchen/furniture.jsx';
import { Pantry } from '../kitchen/Pantry.jsx';
import { KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';

const ASHAMED_POSE = {
  headTilt: 7,
  headTurn: 0.45,
  leftHand: { x: -6, y: -96, bend: -26, gesture: 'spread', layer: 'front' },
  rightHand: { x: 98, y: -76, bend: -10 },
};
const LISTENING_POSE = {
  headTilt: -3,
  headTurn: 0.75,
  rightHand: { x: 136, y: -124, bend: 16, gesture: 'open' },
};

export function ApologyPage() {
  return (
    <>
      <rect width={1200} height={900} fill="#A5709E" />
      <Blur radius={7}>
        <Tint color="#7A4FB5" amount={0.42}>
          <Room floorY={780} />
          <Pantry x={150} y={810} scale={1.8} isOpen />
          <JamShelf x={1020} y={130} scale={1.3} />
        </Tint>
      </Blur>
      <Vignette color={PALETTE.shade} />
      <Ziggy x={325} y={935} scale={1.9} pose={ASHAMED_POSE} expression="sad" gaze={[0.8, -0.2]} />
      <Poppy
        x={965}
        y={945}
        scale={1.6}
        pose={LISTENING_POSE}
        expression={{ base: 'calm', brows: 'worried' }}
        gaze={[1, 0]}
        isMirrored
      />
      <SpeechBubble x={725} y={250} tail={[-105, 205]} color="#FFF3C9">
        <GridRepeat x={-80} y={34} columnCount={3} step={[80, 0]}>
          <Blueberry scale={1.2} />
        </GridRepeat>
      </SpeechBubble>
      <KitchenBee x={690} y={560} isMirrored />
    </>
  );
}
