import { SPECIES } from '../../../../characters/species/index.js';
import { ElectricGuitar } from '../../../../props/ElectricGuitar.jsx';
import { GrippingPaw } from '../../../../props/GrippingPaw.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { RockerSunny } from '../cast.jsx';
import { AmplifierStack, BoltTooth } from '../equipment.jsx';
import { FrontRow, LightingTruss, Stadium } from '../Stadium.jsx';

export function GuitarSoloSlide() {
  return (
    <>
      <Stadium>
        <Sunburst x={330} y={300} color="#FF5E8A" />
      </Stadium>
      <StrokedPath d="M170 70V190M290 70V180" color="#7468B0" width={6} />
      <Glow x={280} y={310} radius={320} color="#4FE3FF" />
      <LightingTruss />
      <BoltTooth x={235} y={320} scale={1.75} rotation={-8} />
      <AmplifierStack x={140} y={740} scale={0.5} />
      <AmplifierStack x={260} y={740} scale={0.5} />
      <Glow x={680} y={480} radius={540} color="#FF4F7A" opacity={0.95} />
      <Glow x={680} y={790} radius={420} radiusY={80} opacity={1} />
      <RockerSunny
        x={700}
        y={795}
        scale={1.55}
        expression="laugh"
        glasses="sunglasses"
        neck={
          <Transform x={-14} y={80} rotation={-11}>
            <ElectricGuitar />
            <GrippingPaw x={168} y={8} color={SPECIES.lion.colors.paw} />
          </Transform>
        }
        pose={{
          lean: -7,
          headTilt: -3,
          leftHand: { x: -40, y: -90, bend: -34, layer: 'front' },
          rightHand: { x: 146, y: -118, bend: 30 },
          leftFoot: { x: -84 },
          rightFoot: { x: 96, bend: 16 },
        }}
      />
      <FrontRow />
    </>
  );
}
