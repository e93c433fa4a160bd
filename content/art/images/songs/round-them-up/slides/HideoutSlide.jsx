import { Barrel } from '../../../../props/Barrel.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Grass } from '../../../../scenery/Grass.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Cheese } from '../../../foods/proteins.jsx';
import { Corn } from '../../../foods/vegetables.jsx';
import { Bandit, BeanBandit, Biscuit } from '../cast.jsx';
import { Barn, Desert, HayBale } from '../Ranch.jsx';

export function HideoutSlide() {
  return (
    <>
      <Desert>
        <Cloud x={330} y={110} variant={1} scale={0.8} />
      </Desert>
      <Barn x={880} y={690} scale={1.35} />
      <HayBale x={1050} y={720} />
      <Bandit x={1020} y={592} scale={1.1} faceY={-56} hatY={-128}>
        <Cheese />
      </Bandit>
      <Bandit x={800} y={660} scale={1.9} rotation={2} faceY={-164} faceScale={0.75} hatY={-204}>
        <Transform rotation={-32}>
          <Corn />
        </Transform>
      </Bandit>
      <BeanBandit x={690} y={770} scale={1.25} rotation={-24} color={COLORS.green} />
      <BeanBandit x={940} y={790} scale={1.15} rotation={14} color="#E87F4A" />
      <Barrel x={800} y={795} scale={1.3} />
      <Biscuit
        x={250}
        y={810}
        scale={1.35}
        gaze={[1, 0]}
        expression={{ base: 'happy', brows: ['flat', 'raised'] }}
        pose={{
          base: 'walk',
          lean: 9,
          leftHand: { x: -78, y: -90, bend: -32 },
          rightHand: { x: 158, y: -160 },
        }}
        heldRight={<GrippedToothbrush color={COLORS.purple} rotation={24} />}
      />
      <EmphasisLines x={930} y={320} rotation={40} />
      <Grass area={[400, 860, 800, 50]} count={8} color="#A89A3F" scaleRange={[1, 1.8]} />
    </>
  );
}
