import { Character } from '../../characters/Character.jsx';
import { MusicNote } from '../../props/MusicNote.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';

function Microphone(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 34V-40" color={COLORS.indigo} width={22} />
      <ShadedOval y={-62} rx={30} fill={COLORS.ice}>
        <StrokedPath d="M-30-10H30M-30 8H30M-10-30V30M10-30V30" color={COLORS.steel} width={3} />
      </ShadedOval>
      <StrokedPath d="M-14-34H14" color={COLORS.gold} width={10} />
    </Transform>
  );
}

const SINGING_POSE = {
  base: 'dance',
  leftHand: { x: -166, y: -190 },
  rightHand: { x: 112, y: -130, bend: 20 },
};

export function SingMode() {
  return (
    <>
      <Sky colors={['#FF5C96', '#FF9CB8', '#FFD1C2']} />
      <Sunburst x={400} y={330} />
      <Hill ridge={[530, 500, 530]} color="#E8458A" width={800} bottomY={600} />
      <ellipse cx={400} cy={548} rx={230} ry={34} fill="#FFD1DE" fillOpacity={0.6} />
      <Character
        species="frog"
        x={410}
        y={550}
        scale={1.2}
        pose={SINGING_POSE}
        expression="sing"
        neck="bow-tie"
        heldRight={<Microphone rotation={-24} />}
      />
      <MusicNote x={120} y={150} scale={1.5} rotation={-14} color="#FFFFFF" isBeamed />
      <MusicNote x={100} y={350} scale={1.05} rotation={-8} color={COLORS.lemon} />
      <MusicNote x={610} y={120} scale={1.25} rotation={10} color={COLORS.lemon} />
      <MusicNote x={700} y={280} scale={1.35} rotation={14} color="#FFFFFF" isBeamed />
      <Songbird x={680} y={550} color={COLORS.gold} isMirrored />
      <Songbird x={130} y={555} scale={0.85} />
      <Twinkles points="250,60 730,90 620,380" color="#FFFFFF" />
    </>
  );
}
