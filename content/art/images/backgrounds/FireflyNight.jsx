import { Firefly } from '../../props/Firefly.jsx';
import { Lantern } from '../../props/Lantern.jsx';
import { Bunting } from '../../scenery/Bunting.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { Clearing } from '../../scenery/Clearing.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { Fireflies } from '../../scenery/Fireflies.jsx';
import { ForegroundLeaves } from '../../scenery/ForegroundLeaves.jsx';
import { FramingTrunk } from '../../scenery/FramingTrunk.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Moon } from '../../scenery/Moon.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PineTree } from '../../scenery/PineTree.jsx';
import { RoundWindow } from '../../scenery/RoundWindow.jsx';
import { SKY_COLORS, Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { StumpHouse } from '../../scenery/StumpHouse.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { Tint } from '../../shared/Tint.jsx';
import { Transform } from '../../shared/Transform.jsx';

function GlowingToadstool({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow y={-70} radius={160} color={color} />
      <Toadstool color={color} stemColor="#F0EBFF" />
    </Transform>
  );
}

export function FireflyNight() {
  return (
    <>
      <Sky colors={SKY_COLORS.night} horizonY={860} />
      <StarField area={[0, 0, 1200, 700]} count={90} />
      <Moon x={900} y={420} scale={1.15} />
      <Cloud x={1030} y={500} variant={1} scale={0.8} color="#8F66D1" opacity={0.8} />
      <Cloud x={400} y={620} variant={1} scale={0.6} color="#A56BC9" opacity={0.6} />
      <TreeLine y={880} color="#7444B0" scale={1.1} seed={3} />
      <Hill ridge={[870, 890, 915, 890, 860]} color="#4B3AA0" bottomY={1040} />
      <Tint color="#35288A" amount={0.5}>
        <PineTree x={200} y={950} scale={0.8} />
        <Cottage x={320} y={945} scale={0.4} />
        <OakTree x={1160} y={960} />
      </Tint>
      <Glow x={320} y={905} radius={90} opacity={0.5} />
      <Hill
        ridge={[980, 970, 990, 975, 960]}
        color="#2F62A0"
        bottomColor="#232F78"
        bottomY={1500}
      />
      <Clearing x={600} y={1240} color="#5C9CC4" />
      <Glow x={600} y={1220} radius={480} radiusY={190} color="#9CF2E0" opacity={0.45} />
      <Tint color="#35288A" amount={0.25}>
        <StumpHouse x={1020} y={1030} scale={0.82} roofColor="#B861E8" isDoorOpen />
      </Tint>
      <RoundWindow x={1020} y={784} scale={0.8} />
      <RoundWindow x={958} y={915} scale={0.66} />
      <RoundWindow x={1084} y={922} scale={0.66} />
      <Glow x={1020} y={1000} radius={170} opacity={0.7} />
      <Grass area={[0, 1040, 1200, 440]} color="#3F86B0" />
      <Bunting
        start={[130, 330]}
        end={[1220, 130]}
        sag={70}
        count={11}
        cordColor="#8F78C9"
        hasLights
      />
      <FramingTrunk scale={1.3} y={-10} color="#3F2A73" />
      <Lantern x={58} y={612} scale={0.4} />
      <Canopy scale={1.2} color="#24478F" />
      <Canopy x={1260} y={-30} scale={0.8} color="#24478F" seed={6} isMirrored />
      <GlowingToadstool x={150} y={1250} color="#3FE0D0" />
      <GlowingToadstool x={230} y={1275} scale={0.55} color="#3FE0D0" />
      <GlowingToadstool x={1050} y={1240} scale={0.9} color="#FF7DB8" />
      <GlowingToadstool x={985} y={1270} scale={0.5} color="#FF7DB8" />
      <ForegroundLeaves y={1530} scale={0.9} color="#1C2466" />
      <ForegroundLeaves x={1200} y={1530} scale={0.9} color="#1C2466" isMirrored />
      <Firefly x={260} y={620} scale={0.45} rotation={10} />
      <Fireflies area={[110, 520, 240, 620]} count={8} />
      <Fireflies area={[820, 580, 340, 580]} count={7} seed={4} />
      <Fireflies area={[100, 1360, 1000, 100]} count={6} seed={6} />
    </>
  );
}
