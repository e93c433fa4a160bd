import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { PalmTree } from '../../../../scenery/PalmTree.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Bay, Glitter, RainbowBubbles } from '../Bay.jsx';
import { IslandRipple } from '../cast.jsx';
import { Shark } from '../Shark.jsx';

export function SharkSlide() {
  return (
    <>
      <Bay time="night" horizonY={480}>
        <StarField area={[0, 0, 1200, 400]} />
        <Moon x={420} y={170} />
      </Bay>
      <Glitter x={440} y={484} color="#FFF3C9" />
      <Glow x={780} y={520} radius={480} color="#8FE8FF" opacity={0.45} />
      <Ripples x={840} y={765} scale={3} />
      <Shark x={805} y={760} scale={1.08} />
      <Scatter area={[660, 760, 450, 22]} count={28}>
        <ShadedOval rx={24} ry={15} fill={COLORS.sky} />
      </Scatter>
      <Ripples x={240} y={815} scale={2.1} />
      <Rock x={240} y={825} scale={1.8} color="#6F73B8" />
      <IslandRipple
        x={235}
        y={690}
        scale={1.1}
        expression="happy"
        gaze={[1, -0.4]}
        pose={{
          base: 'wave',
          headTurn: 0.7,
          headTilt: -6,
          leftHand: { x: -116, y: -124, bend: 14 },
        }}
        heldLeft={<GrippedToothbrush rotation={-22} scale={0.8} color={COLORS.gold} isMirrored />}
      />
      <RainbowBubbles area={[480, 830, 660, 40]} count={4} scaleRange={[0.3, 0.7]} />
      <Tint color="#0E1A52" amount={0.8}>
        <PalmTree x={-130} y={640} scale={1.3} />
      </Tint>
    </>
  );
}
