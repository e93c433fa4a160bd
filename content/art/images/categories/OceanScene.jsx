import { Crab } from '../../props/Crab.jsx';
import { Goldfish } from '../../props/Goldfish.jsx';
import { Seashell } from '../../props/Seashell.jsx';
import { Starfish } from '../../props/Starfish.jsx';
import { FloatingBubbles } from '../../scenery/FloatingBubbles.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { LightRays } from '../../scenery/LightRays.jsx';
import { Rock } from '../../scenery/Rock.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { darkenColor, lightenColor } from '../../shared/mixColors.js';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { BlueWhale } from './BlueWhale.jsx';

function Seaweed({ color = '#1FBF94', ...transform }) {
  return (
    <Transform {...transform}>
      {[-16, 14, 0].map((rotation, index) => (
        <Transform key={rotation} rotation={rotation} scale={0.7 + index * 0.15}>
          <path
            d="M-10 0C-44-60 6-90-22-150C-44-200 0-230 4-290C44-230 6-200 26-150C50-90 2-60 10 0Z"
            fill={darkenColor(color, 0.2 - index * 0.1)}
          />
          <StrokedPath
            d="M0 0C-20-60 26-90 2-150Q-14-190 8-240"
            color={lightenColor(color)}
            width={3}
          />
        </Transform>
      ))}
    </Transform>
  );
}

function Coral({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M0 0Q-6-90 4-170M0-36Q-70-40-70-120M-62-72Q-104-72-110-100M0-64Q64-66 66-140M56-92Q100-84 108-112M0-118Q-32-124-34-154"
        color={color}
        width={26}
      />
      <PolkaDots
        points="2,-160 -70,-112 66,-130 -2,-80 -36,-46 96,-98 0,-20"
        radius={4.5}
        opacity={0.55}
      />
    </Transform>
  );
}

function Octopus(transform) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath d="M40 20Q120 40 116-24M30 40Q60 116 96 100" color="#E85C99" width={26} />
        <StrokedPath d="M44 36Q100 90 130 48M14 44Q8 120 42 124" color="#FF85B5" width={28} />
      </Symmetric>
      <ShadedOval y={-20} rx={80} ry={82} fill="#FF85B5">
        <PolkaDots points="-36,-46 -10,-60 -12,-36" radius={7} opacity={0.5} />
      </ShadedOval>
      <PropFace y={-6} scale={1.4} expression="joy" cheekColor="#F0508C" />
    </Transform>
  );
}

export function OceanScene() {
  return (
    <>
      <Sky colors={['#8CF0EB', '#38C0E8', '#2483D1']} horizonY={800} />
      <LightRays x={380} y={-220} length={1100} rotation={-10} />
      <Hill ridge={[560, 640, 620, 690, 610, 560]} color="#2B93D6" />
      <Scatter area={[0, 720, 1200, 30]} count={9} scaleRange={[0.5, 0.8]}>
        <Seaweed color="#33ADD1" />
      </Scatter>
      <Scatter area={[860, 130, 280, 170]} count={7} scaleRange={[0.26, 0.36]}>
        <Goldfish color={COLORS.gold} finColor={COLORS.lemon} isMirrored />
      </Scatter>
      <Hill ridge={[750, 730, 770, 745, 720]} color="#FFE3A3" bottomColor="#F0BF80" />
      <Scatter area={[0, 780, 1200, 120]} count={36}>
        <ellipse rx={6} ry={3} fill="#DEAA68" />
      </Scatter>
      <BlueWhale x={510} y={360} scale={1.3} rotation={-5} />
      <Octopus x={960} y={500} rotation={10} />
      <Goldfish x={200} y={590} scale={0.6} />
      <Coral x={290} y={790} color="#FF7D8F" />
      <Rock x={370} y={810} scale={0.8} color="#9C94DB" />
      <Coral x={1010} y={800} scale={0.75} color={COLORS.orange} />
      <Crab x={620} y={790} scale={0.7} />
      <Starfish x={820} y={840} scale={0.45} rotation={14} expression="happy" />
      <Seashell x={470} y={870} scale={0.3} />
      <FloatingBubbles area={[60, 40, 1080, 600]} count={16} scaleRange={[0.25, 0.7]} />
      <Seaweed x={60} y={930} scale={1.6} color="#12A088" />
      <Seaweed x={1160} y={930} scale={1.4} color="#12A088" />
    </>
  );
}
