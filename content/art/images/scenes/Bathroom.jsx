import { BrushCup } from '../../props/BrushCup.jsx';
import { MintyTube } from '../../props/MintyTube.jsx';
import { PedestalSink } from '../../props/PedestalSink.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { FloatingBubbles } from '../../scenery/FloatingBubbles.jsx';
import { Foliage } from '../../scenery/Foliage.jsx';
import { InteriorWindow } from '../../scenery/InteriorWindow.jsx';
import { LeafSprig } from '../../scenery/LeafSprig.jsx';
import { LightRays } from '../../scenery/LightRays.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { WoodFloor } from '../../scenery/WoodFloor.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

function Bathtub(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={220} />
      <Cloud x={-60} y={-190} />
      <Cloud x={110} y={-184} variant={2} />
      <Songbird x={120} y={-186} scale={0.6} color={COLORS.gold} breastColor={COLORS.lemon} />
      <StrokedPath d="M-130-40L-146-8M130-40L146-8" color={COLORS.gold} width={24} />
      <ShadedPath
        d="M-220-170H220C220-60 180-26 110-26H-110C-180-26-220-60-220-170Z"
        fill="#FFFFFF"
        lightOffset={[-18, -16]}
      />
      <StrokedPath d="M-226-170H226" color={COLORS.sky} width={24} />
    </Transform>
  );
}

function Shelf(transform) {
  return (
    <Transform {...transform}>
      <LeafSprig x={80} y={-46} scale={0.42} color={COLORS.green} />
      <LeafSprig x={76} y={-46} scale={0.32} rotation={-40} color={COLORS.green} />
      <ShadedBox x={80} y={-34} width={64} height={56} radius={16} fill={COLORS.blush} />
      <BrushCup x={-76} y={-8} scale={0.65} />
      <MintyTube y={-8} scale={0.42} />
      <StrokedPath d="M-126 0H126M-80 80H80" color={COLORS.tan} width={15} />
      <ShadedBox y={146} width={110} height={156} radius={14} fill={COLORS.lilac}>
        <StrokedPath d="M-60 36H60M-60 54H60" color="#FFFFFF" width={8} />
      </ShadedBox>
    </Transform>
  );
}

export function Bathroom() {
  return (
    <>
      <Sky colors={['#C9F2F5', '#A8E3EE']} />
      <GridRepeat x={-46} y={440} columnCount={13} rowCount={5} step={[100, 64]} stagger={50}>
        <rect width={93} height={57} rx={12} fill="#DDF7FA" />
      </GridRepeat>
      <StrokedPath d="M0 428H1200" color="#FFFFFF" width={16} />
      <WoodFloor y={750} color="#93D6E0" />
      <InteriorWindow x={190} y={220} scale={0.85} curtainColor={COLORS.aqua}>
        <Cloud x={30} y={-50} scale={0.4} />
        <Foliage y={140} />
      </InteriorWindow>
      <Shelf x={1030} y={210} />
      <Bathtub x={130} y={800} />
      <PedestalSink x={1060} y={800} />
      <ellipse cx={600} cy={836} rx={270} ry={44} fill="#E6DBFF" stroke="#FFFFFF" strokeWidth={9} />
      {/* The translucent overlay lowers the contrast behind the avatar and the mouth diagram. */}
      <rect width={1200} height={900} fill="#CFF1F5" fillOpacity={0.34} />
      <LightRays x={190} y={200} rotation={-42} opacity={0.25} />
      <FloatingBubbles area={[380, 30, 480, 340]} count={9} opacity={0.7} />
    </>
  );
}
