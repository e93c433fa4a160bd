import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { PartyBalloon } from '../../../../props/PartyBalloon.jsx';
import { ToyBlock } from '../../../../props/ToyBlock.jsx';
import { Confetti } from '../../../../scenery/Confetti.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Playmate } from '../cast.jsx';
import { Playroom, StackingRings, SunnyWindow } from '../Playroom.jsx';

export function RoarSlide() {
  return (
    <>
      <Playroom colors={['#8E7BF0', '#BDE6FF']} floorY={850} />
      <Sunburst x={600} y={300} />
      <SunnyWindow x={130} y={630} scale={0.6} />
      <Transform x={-60} y={-10} scale={1.1}>
        <ToyBlock x={508} y={836} scale={0.9} color={COLORS.green} symbol="triangle" />
        <ToyBlock x={670} y={836} scale={0.9} color={COLORS.purple} symbol="heart" />
        <ToyBlock x={590} y={688} scale={0.9} rotation={-2} color={COLORS.red} />
        <Playmate
          species="lion"
          x={600}
          y={538}
          scale={1.05}
          expression="laugh"
          pose={{
            lean: -5,
            headTilt: -5,
            shadowRadius: 64,
            leftHand: { x: -178, y: -176, bend: 22, gesture: 'open', layer: 'front' },
            rightHand: { x: 160, y: -210, bend: 16 },
          }}
          heldRight={<GrippedToothbrush color={COLORS.purple} rotation={22} scale={1.25} />}
        />
      </Transform>
      <MotionLines
        d="M352 200Q326 256 336 310M306 176Q270 256 290 334M950 190Q980 226 976 272M986 170Q1022 216 1016 270"
        width={11}
      />
      <PartyBalloon x={170} y={470} color={COLORS.pink} rotation={-10} />
      <PartyBalloon x={1080} y={520} color={COLORS.gold} rotation={10} scale={0.9} />
      <PartyBalloon x={930} y={840} color={COLORS.red} rotation={6} scale={1.2} />
      <PartyBalloon x={340} y={740} color={COLORS.mint} rotation={-6} scale={0.7} />
      <StackingRings x={1100} y={886} scale={0.6} />
      <Confetti area={[40, 20, 1120, 120]} count={12} />
    </>
  );
}
