import { Goldfish } from '../../../../props/Goldfish.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Swell } from '../../../../scenery/Swell.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Pebble, Ripple, Sunny } from '../cast.jsx';
import { Hull, Mast, OpenSea, Sail, ShipWheel, ToothFlag } from '../Ship.jsx';

export function HelmSlide() {
  return (
    <>
      <OpenSea skyColors={['#5FA8F5', '#FFC9C2', '#FFE9A0']} horizonY={600} />
      <DistantBirds area={[120, 90, 260, 120]} />
      <Transform x={590} y={625} rotation={-6}>
        <ToothFlag x={150} y={-590} scale={0.45} />
        <Mast x={140} scale={0.76} />
        <Sail x={140} y={-480} scale={0.95} />
        <Pebble
          x={-335}
          y={4}
          pose={{
            headTurn: 0.6,
            bodyTurn: 0.6,
            lean: 4,
            leftHand: { x: 66, y: -104, bend: -14, layer: 'front' },
            rightHand: { x: 124, y: -164, bend: 10 },
          }}
          gaze={[1, 0]}
        />
        <ShipWheel x={-170} y={-100} scale={0.88} />
        <Ripple x={50} y={24} scale={0.82} expression="joy" pose={{ base: 'cheer', lean: -5 }} />
        <Sunny
          x={320}
          y={16}
          scale={0.86}
          expression="laugh"
          pose={{
            base: 'cheer',
            lean: 7,
            leftHand: { x: -140, y: -160 },
            rightHand: { x: 184, y: -200, gesture: undefined },
          }}
          heldRight={<GrippedToothbrush rotation={20} />}
        />
        <Hull />
      </Transform>
      <Swell ridge={[730, 820, 780, 820, 760, 720, 780]} color="#2596E0" bottomColor="#1A56BD" />
      <Goldfish x={1150} y={710} scale={0.45} rotation={-30} />
    </>
  );
}
