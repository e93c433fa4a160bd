import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { LightBeam } from '../../../../scenery/LightBeam.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { RockerHazel } from '../cast.jsx';
import { DrumKit } from '../equipment.jsx';
import { Stadium } from '../Stadium.jsx';

export function DrumSoloSlide() {
  return (
    <>
      <Stadium x={-120} y={-100} scale={1.2}>
        <Sunburst x={600} y={420} color="#4FE3FF" opacity={0.22} />
      </Stadium>
      <Glow x={600} y={380} radius={520} color="#4FE3FF" opacity={0.95} />
      <LightBeam x={60} y={-20} rotation={-40} color="#FF5EC2" />
      <LightBeam x={1140} y={-20} rotation={40} color="#FF5EC2" />
      <Vignette color="#120A33" />
      <RockerHazel
        x={600}
        y={770}
        scale={1.5}
        hasShadow={false}
        expression="laugh"
        pose={{
          lean: -3,
          headTilt: -6,
          leftHand: { x: -166, y: -236, bend: 26 },
          rightHand: { x: 152, y: -160, bend: 22 },
        }}
        heldLeft={<GrippedToothbrush rotation={-24} color={COLORS.gold} isMirrored />}
        heldRight={<GrippedToothbrush rotation={48} color={COLORS.pink} />}
      />
      <DrumKit x={600} y={890} scale={1.22} />
      <MotionLines d="M200 270Q150 330 150 410M160 240Q104 310 104 390" />
      <EmphasisLines x={1030} y={440} rotation={14} color={COLORS.lemon} scale={1.3} />
    </>
  );
}
