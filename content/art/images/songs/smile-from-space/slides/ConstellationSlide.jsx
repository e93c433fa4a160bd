import { Globe } from '../../../../props/Globe.jsx';
import { Crater } from '../../../../scenery/Crater.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Symmetric } from '../../../../shared/Symmetric.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Clover, Pip } from '../cast.jsx';
import { Cosmos, MilkyWay, NeonPath, StarFlare } from '../Cosmos.jsx';
import { NeonRocket } from '../spacecraft.jsx';

const SMILE_STARS = [
  [-250, 0],
  [-180, 70],
  [-95, 112],
  [0, 126],
  [95, 112],
  [180, 70],
  [250, 0],
];

function SmileConstellation(transform) {
  return (
    <Transform {...transform}>
      <NeonPath d={`M${SMILE_STARS.join(' ')}`} width={7} />
      {SMILE_STARS.map(([x, y]) => (
        <StarFlare key={x} x={x} y={y} scale={0.75} />
      ))}
      <Symmetric>
        <StarFlare x={100} y={-56} scale={1.35} />
      </Symmetric>
    </Transform>
  );
}

export function ConstellationSlide() {
  return (
    <>
      <Cosmos />
      <MilkyWay x={600} y={300} rotation={-16} />
      <SmileConstellation x={690} y={250} rotation={-6} />
      <Globe x={130} y={190} scale={0.5} />
      <NeonRocket x={1050} y={590} scale={0.56} rotation={9} />
      <Hill ridge={[760, 680, 655, 670, 740]} color="#D2C2FA" bottomColor="#7D62D1" />
      <Crater x={130} y={820} />
      <Crater x={560} y={860} scale={0.8} />
      <Crater x={1000} y={810} scale={1.2} />
      <Crater x={550} y={700} scale={0.45} />
      <Clover
        x={330}
        y={780}
        scale={0.98}
        hasShadow
        pose={{
          base: 'hands-on-hips',
          lean: -3,
          leftHand: { x: -186, y: -214, bend: 18, gesture: 'open' },
        }}
      />
      <Pip
        x={740}
        y={790}
        scale={0.85}
        hasShadow
        expression="joy"
        pose={{ base: 'dance', rightHand: { x: 170, y: -230 } }}
      />
    </>
  );
}
