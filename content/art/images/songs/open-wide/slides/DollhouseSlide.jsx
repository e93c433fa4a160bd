import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { SoapBubble } from '../../../../props/SoapBubble.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Playmate } from '../cast.jsx';
import { Dollhouse } from '../Dollhouse.jsx';
import { Playroom, RainbowRug } from '../Playroom.jsx';

export function DollhouseSlide() {
  return (
    <>
      <Playroom colors={['#FFC45E', '#FFEDB0']} floorY={660} />
      <LightRays x={60} y={-60} rotation={-40} length={1200} />
      <RainbowRug x={820} y={850} scale={1.2} />
      <Dollhouse x={310} y={730} scale={1.05} />
      <Glow x={830} y={420} radius={420} color="#FFFFFF" />
      <Playmate
        species="mouse"
        isJawOpen={false}
        x={830}
        y={860}
        scale={1.75}
        isMirrored
        expression="grin"
        pose={{
          base: 'dance',
          lean: -3,
          headTilt: -5,
          tailRotation: -34,
          leftHand: { x: -140, y: -140 },
          rightHand: { x: 140, y: -140, gesture: undefined },
        }}
        heldRight={
          <GrippedToothbrush color={COLORS.orange} rotation={14} scale={0.85} isMirrored />
        }
      />
      <Twinkles points="630,400 1090,470" color="#FFFFFF" scale={1.8} />
      <Scatter area={[40, 40, 1120, 150]} count={8} scaleRange={[0.4, 1.2]}>
        <SoapBubble />
      </Scatter>
      <Scatter area={[30, 740, 560, 130]} count={4} scaleRange={[0.6, 1.4]}>
        <SoapBubble color={COLORS.lilac} />
      </Scatter>
      <Scatter area={[1100, 440, 80, 380]} count={3} scaleRange={[0.5, 1]}>
        <SoapBubble />
      </Scatter>
    </>
  );
}
