import { AcousticGuitar } from '../../../../props/AcousticGuitar.jsx';
import { Cactus } from '../../../../scenery/Cactus.jsx';
import { Log } from '../../../../scenery/Log.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Biscuit, Hazel } from '../cast.jsx';
import { Campfire, Cliff, Desert, HayBale } from '../Ranch.jsx';

export function CampfireSlide() {
  return (
    <>
      <Desert
        horizonY={540}
        skyColors={['#3A2088', '#C94F9E', '#FF9A5C', '#FFD36E']}
        cliffColor="#7D3A7D"
        sandColor="#B5657D"
      >
        <StarField area={[0, 0, 1200, 200]} count={36} />
        <Glow x={590} y={400} radius={420} />
        <circle cx={590} cy={400} r={120} fill="#FFF0B0" />
        <Cliff x={590} y={560} scale={0.5} color="#A8527D" isMirrored />
      </Desert>
      <Log x={300} y={780} mossColor="#C98A55" />
      <Biscuit
        x={310}
        y={706}
        scale={1.15}
        expression="grin"
        pose={{
          base: 'sit',
          headTurn: 0.4,
          headTilt: 5,
          leftHand: { x: -112, y: -30, bend: -14 },
          rightHand: { x: 146, y: -120, bend: 14, gesture: 'open' },
        }}
        hasShadow={false}
      />
      <HayBale x={870} y={790} />
      <Hazel
        x={860}
        y={684}
        expression={{ base: 'grin', eyes: 'arched' }}
        hasShadow={false}
        pose={{
          base: 'sit',
          lean: -6,
          headTurn: -0.4,
          leftHand: { x: -150, y: -150, bend: 14, gesture: 'open' },
          rightHand: { x: 156, y: -120, bend: 10 },
        }}
        heldRight={<AcousticGuitar x={20} y={232} scale={0.95} rotation={-5} />}
      />
      <Campfire x={595} y={780} scale={0.95} />
      <Cactus x={30} y={990} color="#3F3A7D" />
    </>
  );
}
