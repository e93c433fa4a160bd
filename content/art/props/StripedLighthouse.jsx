import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 110 units wide and 236 tall. The lamp is at (0, -176). */
export function StripedLighthouse({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-34-150H34L54 0H-54Z" fill={COLORS.cream} lightOffset={[-12, 0]}>
        <path
          d="M-60-152H60V-126Q0-112-60-126ZM-60-70Q0-56 60-70V-38Q0-24-60-38Z"
          fill={COLORS.red}
        />
      </ShadedPath>
      <path d="M-13 0V-20A13 13 0 0 1 13-20V0Z" fill={COLORS.indigo} />
      <path d="M-26-196H26V-154H-26Z" fill={COLORS.gold} stroke={COLORS.indigo} strokeWidth="5" />
      <circle cy="-175" r="13" fill="#FFFBE0" />
      <ShadedBox y={-150} width={92} height={14} radius={7} fill={COLORS.indigo} />
      <circle cy="-229" r="7" fill={COLORS.gold} />
      <ShadedPath
        d="M-36-192Q-43-193-38-200Q-24-224 0-225Q24-224 38-200Q43-193 36-192Z"
        fill={COLORS.red}
        lightOffset={[-8, -3]}
      />
      <PropFace expression={expression} y={-98} scale={0.9} />
    </Transform>
  );
}
