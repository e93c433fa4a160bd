import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 190 units in diameter. */
export function BeachBall({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval y={-95} rx={95} fill={COLORS.gold}>
        <path d="M-22-62Q-30-86-20-100H-110V0Z" fill={COLORS.purple} />
        <path d="M-22-62Q-66-72-100-40V70Z" fill={COLORS.cream} />
        <path d="M-22-62Q-94-30-84 60L-40 100Q-66 0-22-62Z" fill={COLORS.red} />
        <path d="M-22-62Q-30-86-20-100H100V-40Z" fill={COLORS.mint} />
        <path d="M-22-62Q20-94 70-76L110-50V10Z" fill={COLORS.cream} />
        <path d="M-22-62Q70-20 62 90L110 0Q60-70-22-62Z" fill={COLORS.blue} />
        <ellipse cx="-22" cy="-62" rx="16" ry="12" fill="white" />
      </ShadedOval>
      <PropFace expression={expression} y={-78} scale={1.15} rotation={-10} />
    </Transform>
  );
}
