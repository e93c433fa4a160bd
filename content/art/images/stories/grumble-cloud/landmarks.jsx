import { StripedLighthouse } from '../../../props/StripedLighthouse.jsx';
import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Cottage } from '../../../scenery/Cottage.jsx';
import { Rock } from '../../../scenery/Rock.jsx';
import { ExpressiveFace } from '../../../shared/ExpressiveFace.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** Origin at the waterline below the lighthouse; 520 units wide and 340 high. */
export function Headland(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-190 0Q-176-50-150-60Q-140-112-80-116Q120-140 250-96Q310-70 330 0Z"
        fill="#B9A2D8"
        lightOffset={[-26, -8]}
      >
        <StrokedPath d="M-130-40H-70M-20-22H60M90-50H170" color="#9A82C4" width={7} />
        <path
          d="M-170-80Q-120-60-90-80Q-50-56-10-78Q40-54 90-78Q170-50 320-60V-150H-170Z"
          fill="#5FD08A"
        />
      </ShadedPath>
      <Cottage x={112} y={-108} scale={0.26} roofColor={PALETTE.coral} />
      <StripedLighthouse y={-104} />
      <Rock x={-210} y={4} scale={0.4} />
      <MotionLines d="M-260 4H-60M-30 4H340" width={9} />
    </Transform>
  );
}

/** Origin at bottom center; 190 units wide and 230 high. */
export function BeachHut({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={100} />
      <ShadedPath d="M-75 0V-150L0-214L75-150V0Z" fill={PALETTE.cream} lightOffset={[-14, 0]}>
        <StrokedPath d="M-60 0V-220M-20 0V-220M20 0V-220M60 0V-220" color={color} width={21} />
      </ShadedPath>
      <StrokedPath d="M-90-140L0-218L90-140" color={darkenColor(color)} width={20} />
      <ArchedDoor scale={0.8} color={color} frameColor={PALETTE.cream} />
    </Transform>
  );
}

/** A breaker that curls to the right. Origin at bottom center; 560 units wide and 310 high. */
export function Breaker({ expression, ...transform }) {
  const crest = 'M-70-278C40-350 200-310 216-214Q214-160 164-172';
  return (
    <Transform {...transform}>
      <GradientPath
        d="M-320 0C-200-30-210-150-130-232C-30-330 190-330 210-214Q200-160 160-180C60-220 40-30 250 0Q0 50-320 0Z"
        colors={['#1FA2EE', '#5FD4F5', '#A5F0F0']}
      />
      <MotionLines
        d="M-230-30Q-180-70-166-130M70-80Q84-30 140-6M-130-190Q-80-256 0-268"
        width={7}
        opacity={0.5}
      />
      <StrokedPath d={crest} color="#FFFFFF" width={30} />
      <StrokedPath d={crest} color="#FFFFFF" width={58} strokeDasharray="1 46" />
      <StrokedPath d="M-320 0Q0 50 250 0" color="#FFFFFF" width={30} strokeDasharray="16 25" />
      <PolkaDots points="266,-250 236,-310 262,-160 200,-116" radius={10} />
      <ExpressiveFace x={-40} y={-136} scale={0.85} expression={expression} gaze={[1, 0.5]} />
    </Transform>
  );
}
