import { Character } from '../../../characters/Character.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const SURFING_POSE = {
  lean: 4,
  offset: [0, 12],
  leftHand: { x: -164, y: -160, bend: 10, gesture: 'open' },
  rightHand: { x: 168, y: -150, bend: 10, gesture: 'open' },
  leftFoot: { x: -66, bend: 14 },
  rightFoot: { x: 66, bend: 14 },
};

function CurlingWave() {
  return (
    <g>
      <GradientPath
        d="M-220 100C-350 60-340-330-160-330C-90-330-70-250-110-230C-210-270-230-70-60-20Q100 20 200-6Q262 0 246 56Q236 100 170 100Z"
        colors={['#4FDCE8', '#2E86EA']}
      />
      <Gloss
        d="M-270-120Q-270-220-226-268M-250-40Q-220 30-150 50M-60 70Q-30 84 0 70M90 72Q120 86 150 72"
        width={10}
      />
      <PolkaDots points="-228,-302 -190,-324 -146,-326 -110,-304" radius={30} color="#D3F5FF" />
      <PolkaDots points="-170,-20 -136,8 -92,20" radius={28} color="#D3F5FF" />
    </g>
  );
}

export function SurfingOtter() {
  return (
    <g>
      <BackdropDisk x={4} y={-170} scale={2.3} colors={['#FF9BC8', COLORS.lemon]} />
      <Transform x={40}>
        <CurlingWave />
      </Transform>
      <Transform x={28} rotation={7} scale={1.1}>
        <ShadedPath d="M-190-10C-100-50 120-50 230-14C150 50-100 50-190 20Z" fill={COLORS.gold}>
          <StrokedPath d="M-130-50L-150 50M150-50L130 50" color={COLORS.pink} width={30} />
        </ShadedPath>
        <Character
          species="otter"
          pose={SURFING_POSE}
          expression="wink"
          neck="flower-garland"
          hasShadow={false}
        />
      </Transform>
      <Twinkles points="244,-300 -130,-394 262,-70" scale={2} />
    </g>
  );
}
