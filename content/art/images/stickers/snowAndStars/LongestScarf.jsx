import { Gloss } from '../../../shared/Gloss.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS, RAINBOW_COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const CENTERLINE = 'M-84-160C-40-200 84-204 84-152C84-104-80-136-80-82C-80-30 10-60 62-40';
const STRIPE_LENGTH = 22;

function Fringe(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-17L22-21M0-6L24-7M0 6L24 7M0 17L22 21" color={COLORS.gold} width={8} />
    </Transform>
  );
}

function YarnBall(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-10 0L34-62M0 10L58-38" color={COLORS.tan} width={6} />
      <PolkaDots points="34,-62 58,-38" radius={7} color={COLORS.mint} />
      <ShadedOval rx={46} fill={COLORS.pink}>
        <Gloss
          d="M-46-8Q-20-34 20-42M-42-24Q-24-40 0-46M-36 30Q0 40 40 22M-22 42Q6 46 30 36M20-30Q36-24 44-10"
          width={3.5}
          opacity={0.5}
        />
      </ShadedOval>
      <PropFace expression="joy" y={-2} scale={0.92} cheekColor={COLORS.blush} />
    </Transform>
  );
}

export function LongestScarf() {
  const gapLength = STRIPE_LENGTH * (RAINBOW_COLORS.length - 1);
  return (
    <g>
      <Fringe x={-82} y={-162} rotation={140} />
      {RAINBOW_COLORS.map((color, index) => (
        <StrokedPath
          key={color}
          d={CENTERLINE}
          color={color}
          width={44}
          strokeLinecap="butt"
          strokeDasharray={`${STRIPE_LENGTH + 1} ${gapLength - 1}`}
          strokeDashoffset={-index * STRIPE_LENGTH}
        />
      ))}
      <StrokedPath
        d={CENTERLINE}
        color="white"
        width={7}
        strokeDasharray={`0.1 ${STRIPE_LENGTH - 0.1}`}
        strokeDashoffset={-STRIPE_LENGTH / 2}
      />
      <YarnBall x={70} y={-32} />
      <Twinkles points="-84,-16 116,-200" />
    </g>
  );
}
