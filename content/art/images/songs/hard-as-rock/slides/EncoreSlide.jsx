import { ElectricGuitar } from '../../../../props/ElectricGuitar.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Firework } from '../../../../scenery/Firework.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { RockerHazel, RockerSunny } from '../cast.jsx';
import { AmplifierStack } from '../equipment.jsx';
import { FrontRow, Stadium } from '../Stadium.jsx';

export function EncoreSlide() {
  return (
    <>
      <Stadium>
        <Firework x={600} y={190} scale={1.35} />
        <Firework x={270} y={170} color="#4FE3FF" />
        <Firework x={930} y={190} scale={1.1} color={COLORS.pink} />
        <Firework x={1130} y={70} scale={0.5} color={COLORS.lime} />
        <Firework x={70} y={70} scale={0.5} color={COLORS.orange} />
      </Stadium>
      <AmplifierStack x={90} y={770} />
      <AmplifierStack x={1120} y={770} />
      <Glow x={600} y={560} radius={460} color="#FF4F7A" opacity={0.8} />
      <Glow x={600} y={770} radius={520} radiusY={90} opacity={0.9} />
      <Glow x={790} y={520} radius={300} color="#FF9A6B" opacity={0.9} />
      <RockerSunny
        x={430}
        y={780}
        scale={1.12}
        expression="joy"
        neck={<ElectricGuitar y={80} rotation={14} scale={0.7} isMirrored />}
        pose={{
          base: 'jump',
          leftHand: { x: -124, y: -172, bend: 24, layer: 'front', gesture: 'spread' },
          rightHand: { x: 176, y: -266 },
        }}
      />
      <RockerHazel
        x={810}
        y={780}
        scale={1.02}
        expression="grin"
        pose={{
          base: 'dance',
          lean: 6,
          leftHand: { x: -166, y: -250 },
          rightHand: { x: 140, y: -130, gesture: 'spread' },
        }}
        heldRight={<GrippedToothbrush rotation={26} scale={0.9} color={COLORS.pink} />}
      />
      <EmphasisLines x={640} y={440} scale={0.7} color={COLORS.lemon} />
      <FrontRow />
    </>
  );
}
