import { BrushCup } from '../../../../props/BrushCup.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Clover, FLYING_POSE } from '../cast.jsx';
import { NEON } from '../Cosmos.jsx';
import { Cabin } from '../spacecraft.jsx';

function PasteSwirl(transform) {
  return (
    <Transform {...transform}>
      <Glow radius={110} color={NEON.cyan} />
      <ShadedPath
        d="M-24 8C-30-18 2-14 12-34C34-14 32 24 0 24Q-20 24-24 8Z"
        fill="white"
        lightOffset={[-3, -3]}
      >
        <StrokedPath d="M-20 14Q16 10 14-26" color={COLORS.mint} width={9} />
      </ShadedPath>
    </Transform>
  );
}

export function ChaseSlide() {
  return (
    <>
      <Cabin />
      <MotionLines
        d="M1200 560C1100 620 1040 540 1090 510S1120 600 1004 548"
        color={NEON.cyan}
        strokeDasharray="1 20"
      />
      <PasteSwirl x={960} y={520} rotation={20} scale={1.15} />
      <MotionLines d="M70 600L190 570M110 690L210 660M190 770L290 736" opacity={0.5} />
      <Clover
        x={340}
        y={690}
        scale={1.35}
        rotation={48}
        gaze={[1, 0.2]}
        expression={{ base: 'happy', brows: 'raised', mouth: 'laugh' }}
        pose={FLYING_POSE}
        heldRight={<GrippedToothbrush color={NEON.cyan} rotation={26} scale={1.1} isMirrored />}
      />
      <BrushCup x={880} y={170} rotation={-34} scale={0.6} />
    </>
  );
}
