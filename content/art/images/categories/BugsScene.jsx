import { Antennae } from '../../props/Antennae.jsx';
import { Bumblebee } from '../../props/Bumblebee.jsx';
import { Butterfly } from '../../props/Butterfly.jsx';
import { Ladybug } from '../../props/Ladybug.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { Flower } from '../../scenery/Flower.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { LeafSprig } from '../../scenery/LeafSprig.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Toadstool } from '../../scenery/Toadstool.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

function Caterpillar(transform) {
  return (
    <Transform {...transform}>
      <CastShadow x={110} radius={150} />
      {[0, 6, 30, 30, 6].map((lift, index) => (
        <Transform key={index} x={index * 42} y={-36 - lift}>
          <StrokedPath d="M-8 20V36M10 20V36" color={COLORS.plum} width={7} />
          <ShadedOval rx={30} fill={index % 2 ? COLORS.gold : COLORS.orange} />
        </Transform>
      ))}
      <Antennae x={216} y={-106} />
      <ShadedOval x={216} y={-70} rx={45} fill={COLORS.gold} />
      <PropFace x={218} y={-72} expression="grin" />
    </Transform>
  );
}

export function BugsScene() {
  return (
    <>
      <Sky colors={['#8FDDFA', '#D6F7E0', '#F5FBC4']} />
      <Sun x={170} y={110} hasRays={false} glowRadius={480} />
      <Grass area={[0, 740, 1200, 20]} count={2} scaleRange={[11, 13]} color="#B8EBB0" />
      <Scatter area={[0, 740, 1200, 30]} count={9} scaleRange={[0.9, 1.4]} maxRotation={14}>
        <LeafSprig color="#9CE0A0" />
      </Scatter>
      <Hill ridge={[720, 700, 725, 705]} color="#7FD66B" />
      <Grass area={[0, 760, 1200, 130]} count={14} scaleRange={[1.2, 2]} />
      <Flower x={130} y={800} scale={4.8} rotation={2} />
      <Flower x={1090} y={790} scale={4.4} kind="tulip" color={COLORS.pink} />
      <Toadstool x={500} y={810} scale={2.8} color="#B58AF7" />
      <Ladybug x={530} y={506} scale={1.3} expression="grin" />
      <Butterfly x={850} y={400} scale={1.25} rotation={14} />
      <StrokedPath
        d="M60 290C160 330 220 230 170 220S170 310 280 260"
        color="#FFFFFF"
        width={6}
        strokeDasharray="2 16"
      />
      <Bumblebee x={370} y={300} scale={0.8} rotation={-8} />
      <Caterpillar x={960} y={780} scale={1.05} isMirrored />
      <CornerLeaves />
    </>
  );
}
