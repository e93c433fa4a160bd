import { BeachBall } from '../../../../props/BeachBall.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { ToyBlock } from '../../../../props/ToyBlock.jsx';
import { Bunting } from '../../../../scenery/Bunting.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Playmate } from '../cast.jsx';
import { Playroom, RainbowRug, SunnyWindow } from '../Playroom.jsx';

export function TrioSlide() {
  return (
    <>
      <Playroom />
      <SunnyWindow x={190} y={200} scale={0.85} />
      <Bunting start={[340, -10]} end={[1220, 70]} scale={1.2} />
      <ToyBlock x={1110} y={690} scale={1.25} color={COLORS.purple} symbol="circle" />
      <ToyBlock x={40} y={690} scale={1.3} color={COLORS.blue} symbol="heart" />
      <RainbowRug x={580} y={790} scale={1.1} />
      <Playmate
        species="lion"
        x={268}
        y={775}
        scale={1.02}
        isMirrored
        pose={{
          base: 'dance',
          lean: 4,
          headTurn: -0.2,
          leftHand: { x: -110, y: -110 },
          rightHand: { x: 150, y: -190, gesture: undefined },
        }}
        heldRight={<GrippedToothbrush color={COLORS.purple} scale={1.15} rotation={8} isMirrored />}
      />
      <ToyBlock x={962} y={810} scale={1.15} color={COLORS.pink} />
      <Playmate
        species="mouse"
        x={980}
        y={612}
        scale={0.82}
        pose={{
          base: 'cheer',
          lean: 5,
          tailRotation: -30,
          leftHand: { x: -130, y: -130 },
          rightHand: { x: 160, y: -160, gesture: undefined },
        }}
        heldRight={<GrippedToothbrush color={COLORS.orange} rotation={12} isMirrored />}
      />
      <Playmate
        species="bear"
        x={585}
        y={805}
        scale={1.5}
        pose={{
          base: 'hands-on-hips',
          lean: -3,
          headTilt: -3,
          rightHand: { x: 140, y: -216, bend: 26 },
        }}
        heldRight={<GrippedToothbrush color={COLORS.pink} scale={1.1} />}
      />
      <ToyBlock x={70} y={960} rotation={-10} color={COLORS.orange} />
      <BeachBall x={1150} y={940} />
    </>
  );
}
