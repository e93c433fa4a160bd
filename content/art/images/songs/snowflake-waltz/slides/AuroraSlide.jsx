import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Fern } from '../cast.jsx';
import { Aurora, FrozenPond, LIGHTING, Snowbanks } from '../FrozenPond.jsx';

export function AuroraSlide() {
  return (
    <>
      <FrozenPond lighting={LIGHTING.night} shoreY={720}>
        <StarField />
        <Aurora y={270} color="#FF6BC9" phase={2} rotation={-4} />
        <Aurora y={470} color="#4FFFB5" phase={0.6} rotation={-5} />
      </FrozenPond>
      <Glow x={420} y={790} radius={420} radiusY={60} color="#4FFFB5" />
      <Glow x={860} y={840} radius={360} radiusY={50} color="#FF6BC9" />
      <CastShadow x={640} y={820} radius={130} />
      <MotionLines d="M200 810Q270 660 430 620" strokeDasharray="1 24" width={10} />
      <Twinkles points="260,680 350,610 340,700 870,610" color="#FFFFFF" />
      <Fern
        x={630}
        y={680}
        scale={1.22}
        expression={{ base: 'joy', mouth: 'happy' }}
        pose={{
          lean: -3,
          headTilt: -8,
          headTurn: 0.5,
          leftHand: { x: -184, y: -160, bend: 12 },
          rightHand: { x: 160, y: -230, bend: 18 },
          leftFoot: { x: -140, y: -6, bend: -4, rotation: 84 },
          rightFoot: { x: 142, y: -14, rotation: -50 },
        }}
      />
      <Snowbanks color={LIGHTING.night.snow} />
    </>
  );
}
