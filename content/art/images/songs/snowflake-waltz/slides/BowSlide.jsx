import { Snowman } from '../../../../props/Snowman.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Fern, Pebble } from '../cast.jsx';
import { FrozenPond, LIGHTING, LanternString, Reflected, Snowbanks } from '../FrozenPond.jsx';

export function BowSlide() {
  return (
    <>
      <FrozenPond lighting={LIGHTING.dusk} shoreY={570}>
        <StarField count={30} />
      </FrozenPond>
      <Snowfall area={[0, 280, 1200, 600]} count={30} />
      <LanternString x={-100} y={170} rotation={-14} />
      <LanternString x={600} y={-6} rotation={13} />
      <Glow x={520} y={770} radius={480} radiusY={130} color="#FFE9B0" opacity={0.8} />
      <ShadedPath
        d="M760 770Q800 690 960 690T1240 700V820Q900 840 760 770Z"
        fill={LIGHTING.dusk.snow}
      />
      <Snowman x={970} y={760} scale={1.9} expression="grin" />
      <CastShadow x={250} y={790} radius={110} />
      <CastShadow x={580} y={780} radius={110} />
      <Reflected y={784}>
        <Fern
          x={610}
          y={764}
          scale={1.1}
          expression="grin"
          pose={{
            offset: [0, -16],
            lean: -5,
            headTilt: -4,
            leftHand: { x: -146, y: -130, bend: 10 },
            rightHand: { x: 146, y: -250, bend: 18 },
            leftFoot: { x: -24 },
            rightFoot: { x: 76, y: -12, rotation: -28 },
          }}
        />
        <Pebble
          x={250}
          y={766}
          expression={{ base: 'joy', eyes: 'closed' }}
          pose={{
            offset: [-10, -6],
            lean: 17,
            headTilt: -4,
            headTurn: 0.4,
            leftHand: { x: -130, y: -190, bend: 10 },
            rightHand: { x: 184, y: -138, bend: 14 },
            leftFoot: { x: -70, y: -14, rotation: 30 },
          }}
        />
      </Reflected>
      <Snowbanks color={LIGHTING.dusk.snow} />
    </>
  );
}
