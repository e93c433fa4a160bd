import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Cactus } from '../../../../scenery/Cactus.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Fence } from '../../../../scenery/Fence.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Biscuit, Lasso } from '../cast.jsx';
import { Barn, Desert } from '../Ranch.jsx';

export function LassoSlide() {
  return (
    <>
      <Desert>
        <Sun x={110} y={110} scale={0.8} />
        <Cloud x={1040} y={170} variant={1} scale={0.8} />
      </Desert>
      <Barn x={1030} y={620} scale={0.26} />
      <Fence y={650} scale={0.6} postCount={46} color="#C98A55" />
      <Cactus x={200} y={770} scale={1.15} />
      <Biscuit
        x={640}
        y={810}
        scale={1.34}
        expression={{ base: 'wink', mouth: 'laugh' }}
        pose={{
          base: 'stomp',
          lean: 3,
          headTilt: 3,
          leftHand: { x: -178, y: -240, bend: 24 },
          rightHand: { x: 158, y: -150, bend: 16 },
        }}
        heldLeft={
          <Transform rotation={-20}>
            <Lasso />
          </Transform>
        }
        heldRight={<GrippedToothbrush color={COLORS.purple} scale={1.2} rotation={16} hasPaste />}
      />
      <Cactus x={1130} y={1010} scale={1.1} color="#1C8F70" isMirrored />
      <Rock x={90} y={910} color="#D97A55" scale={1.3} />
    </>
  );
}
