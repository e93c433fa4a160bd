import { Character } from '../../../../characters/Character.jsx';
import { Gloss } from '../../../../shared/Gloss.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { PALETTE } from '../palette.js';

const HIDDEN_WING = { x: -30, y: -84, bend: -66, layer: 'back' };

function DetectiveHat() {
  return (
    <Transform y={-2} rotation={-4}>
      <StrokedPath d="M0-78C-40-112-44-70 0-78C44-70 40-112 0-78" color={PALETTE.red} width={8} />
      <ShadedPath d="M-80 0C-88-104 88-104 80 0Z" fill="#1FBF9F">
        <StrokedPath
          d="M-84-24Q0-42 84-24M-70-52Q0-66 70-52M-48 0Q-48-60-16-80M48 0Q48-60 16-80M0 0V-80"
          color={PALETTE.cream}
          width={7}
          opacity={0.5}
        />
      </ShadedPath>
      <ShadedPath
        d="M-104 12C-96-26 96-26 104 12Q0-4-104 12Z"
        fill="#0E9480"
        lightOffset={[0, -4]}
      />
    </Transform>
  );
}

/** Her left wing is behind her back unless `pose` sets `leftHand`. */
export function Olive({ pose, ...props }) {
  return (
    <Character
      species="owl"
      hat={<DetectiveHat />}
      neck="bow-tie"
      pose={{ leftHand: HIDDEN_WING, ...pose }}
      {...props}
    />
  );
}

/** The origin is the grip. `children` are the enlarged view, relative to the lens at y = -110. */
export function MagnifyingGlass({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-6} width={22} height={92} radius={10} fill={PALETTE.red} />
      <ShadedOval y={-110} rx={62} fill="#DDF7FFCC" shadeOpacity={0.07}>
        {children}
        <Gloss d="M-46-14Q-40-38-18-46" opacity={0.9} />
      </ShadedOval>
      <circle cx={2} cy={-107} r={64} fill="none" stroke="#D98A1F" strokeWidth={14} />
      <circle cy={-110} r={64} fill="none" stroke={PALETTE.brass} strokeWidth={11} />
    </Transform>
  );
}

/** Her spread, juice-soaked wing. The origin is the shoulder; it extends 260 units left. */
export function BlueWing(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M8-20C-60-10-130-90-240-92C-280-90-272-52-226-36C-276-30-262 12-200 12C-240 34-208 64-154 44C-170 80-124 86-96 56C-90 84-30 70 10 26Z"
        fill="#9262D2"
      >
        <path d="M-76-70Q-50-30-74-14Q-90 0-66 14Q-40 34-56 100H-300V-120Z" fill={PALETTE.juice} />
        <StrokedPath
          d="M-226-36L-160-24M-200 12L-140 6M-154 44L-112 26M-96 56L-80 38"
          color={PALETTE.darkJuice}
          width={5}
        />
        <Gloss d="M-236-76Q-190-74-150-54M-128-44L-120-40" />
        <PolkaDots points="-44,-4 -32,26" radius={7} color={PALETTE.juice} />
      </ShadedPath>
    </Transform>
  );
}
