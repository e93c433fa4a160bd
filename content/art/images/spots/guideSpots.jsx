import { Character } from '../../characters/Character.jsx';
import { SleepyMoon } from '../../props/SleepyMoon.jsx';
import { Tooth } from '../../props/Tooth.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { SKY_COLORS } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { CloseUpBrush } from './CloseUpBrush.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

const DEGREE_LABEL =
  'M22 44V0L0 30H30M68 0H48L45 19C76 8 78 54 44 42M84 4a6 6 0 1 0 12 0a6 6 0 1 0-12 0';

export function GuideAngleSpot() {
  return (
    <SpotBackdrop tone="sky" hasGround={false}>
      <path d="M332 300V80A220 220 0 0 1 488 144Z" fill={COLORS.lemon} />
      <StrokedPath
        d="M332 300V60M332 300L510 122"
        color={COLORS.plum}
        width={5}
        strokeDasharray="8 12"
      />
      <Tooth x={222} y={400} scale={1.5} edgeColor="#A8D4F5" expression="happy" />
      <GradientPath
        d="M20 380Q70 296 120 300Q222 346 322 300C350 300 380 380 450 480H20Z"
        colors={['#FFA0BD', '#FF7AA5']}
      />
      <Gloss d="M160 344Q222 360 284 344" opacity={0.4} />
      <CloseUpBrush x={330} y={302} scale={0.62} rotation={225} isMirrored />
      <Transform x={354} y={122} scale={0.9}>
        <StrokedPath d={DEGREE_LABEL} color={COLORS.plum} width={9} />
      </Transform>
      <Twinkles points="150,124 240,96" />
    </SpotBackdrop>
  );
}

export function GuideTwiceSpot() {
  return (
    <>
      <SpotBackdrop tone="sky" hasGround={false}>
        <GradientPath d="M340 0Q290 240 330 480H640V0Z" colors={SKY_COLORS.night.slice(1)} />
        <StarField area={[360, 50, 240, 300]} count={20} />
        <Sun x={140} y={180} scale={0.62} />
        <PropFace x={139} y={176} scale={0.8} expression="grin" />
        <Cloud x={110} y={310} scale={0.4} />
        <SleepyMoon x={520} y={190} scale={0.6} expression="asleep" />
        <Hill ridge={[410, 385, 410]} width={640} bottomY={480} />
      </SpotBackdrop>
      <Character species="rabbit" x={320} y={440} scale={0.8} pose="brush" expression="grin" />
    </>
  );
}

export function GuideNewBrushSpot() {
  return (
    <SpotBackdrop tone="mint" hasGround={false}>
      <CloseUpBrush x={246} y={226} scale={0.85} rotation={88} color="#A8A3C7" isFrayed />
      <StrokedPath d="M290 240H356M330 212L358 240L330 268" color={COLORS.mint} width={16} />
      <CloseUpBrush x={524} y={212} scale={0.85} rotation={94} color={COLORS.pink} />
      <Twinkles points="562,180 366,110 520,330" scale={1.3} />
    </SpotBackdrop>
  );
}
