import { JeweledCrown } from '../../../../props/JeweledCrown.jsx';
import { Songbird } from '../../../../props/Songbird.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Sunny } from '../cast.jsx';
import { Deck, OpenSea, Rigging } from '../Ship.jsx';
import { Coins, DrippingSpoon, GoldHeap, SoupBowl } from '../treasure.jsx';

export function SoupSlide() {
  return (
    <>
      <OpenSea skyColors={['#4F52C4', '#8F8EE8', '#C9B9F5']} cloudColor="#D9D2F7" horizonY={400} />
      <Rigging x={1190} y={470} isMirrored />
      <Deck y={590} />
      <GoldHeap x={210} y={690} scale={1.3} />
      <JeweledCrown x={200} y={330} rotation={-12} scale={1.2} />
      <GoldHeap x={1030} y={700} scale={1.1} />
      <Songbird x={1030} y={388} color={COLORS.green} breastColor={COLORS.red} isMirrored />
      <Sunny
        x={590}
        y={800}
        scale={1.55}
        expression={{ base: 'sad', eyes: 'open' }}
        gaze={[1, 0.3]}
        pose={{
          base: 'sit',
          headTilt: -7,
          headTurn: 0.25,
          leftHand: { x: -62, y: -52, bend: -22 },
          rightHand: { x: 140, y: -130, bend: 22 },
        }}
        heldLeft={<SoupBowl x={58} y={24} />}
        heldRight={<DrippingSpoon />}
      />
      <Coins area={[280, 810, 640, 70]} count={9} scaleRange={[1, 1.4]} />
      <GoldHeap x={60} y={980} scale={0.85} />
      <GoldHeap x={1150} y={990} scale={0.85} />
    </>
  );
}
