import { LightRays } from '../../../../scenery/LightRays.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Ripple } from '../cast.jsx';
import { Deck, OpenSea, Rigging } from '../Ship.jsx';
import { Coins, PearlChest } from '../treasure.jsx';

export function PearlsSlide() {
  return (
    <>
      <OpenSea
        horizonY={470}
        skyColors={['#150F5C', '#2B2FA8', '#5F5CD9']}
        cloudColor="#4A48BD"
        seaColor="#2A35A0"
      />
      <Tint color="#3A1C8F" amount={0.4}>
        <Rigging x={10} y={540} />
        <Deck y={660} />
      </Tint>
      <StarField area={[200, 0, 1000, 400]} count={40} />
      <Glow x={800} y={480} radius={520} color="#FF9DE0" opacity={0.85} />
      <LightRays x={800} y={560} rotation={180} color="#FFD6F5" opacity={0.5} />
      <PearlChest x={810} y={800} scale={1.35} />
      <Ripple
        x={310}
        y={850}
        scale={1.65}
        expression="grin"
        pose={{
          base: 'hands-on-hips',
          headTurn: 0.3,
          headTilt: -7,
          rightHand: { x: 138, y: -152, bend: 14, gesture: 'spread' },
        }}
      />
      <Coins area={[560, 830, 600, 50]} count={5} scaleRange={[1, 1.4]} />
    </>
  );
}
