import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { SleepyMoon } from '../../../../props/SleepyMoon.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { TreeLine } from '../../../../scenery/TreeLine.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { BedtimeOlive, BedtimePoppy } from '../cast.jsx';
import { Balcony, HangingLantern, HomeTree, NightSky } from '../Treehouse.jsx';

export function BalconySlide() {
  return (
    <>
      <NightSky />
      <Glow x={800} y={250} radius={420} color="#FFF0B8" />
      <SleepyMoon x={800} y={270} scale={1.6} expression="asleep" />
      <Cloud x={1060} y={400} color="#8F7FD9" scale={0.8} />
      <TreeLine y={660} color="#6557B8" scale={0.6} />
      <Hill ridge={[650, 650]} color="#6557B8" />
      <TreeLine y={770} color="#3F3F94" />
      <Balcony y={740} />
      <HomeTree />
      <HangingLantern x={150} y={430} scale={0.65} />
      <BedtimePoppy
        x={450}
        y={810}
        scale={1.45}
        expression={{ base: 'asleep', brows: 'raised', mouth: 'sing' }}
        pose={{
          lean: 2,
          headTilt: 6,
          leftHand: { x: -138, y: -226, bend: 18 },
          rightHand: { x: 140, y: -124, bend: 18 },
        }}
        heldRight={<GrippedToothbrush rotation={16} />}
      />
      <BedtimeOlive
        x={915}
        y={815}
        scale={0.92}
        isMirrored
        expression="calm"
        gaze={[1, -0.3]}
        pose={{ base: 'hold', headTilt: 8, headTurn: 0.5 }}
      />
      <CornerLeaves color="#232E73" scale={0.6} />
    </>
  );
}
