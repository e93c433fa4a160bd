import { Gloss } from '../shared/Gloss.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 120 units wide and 204 tall; the top of the handle is at y = -200. */
export function Lantern({ color = COLORS.red, isLit = true, expression, ...transform }) {
  const glassColors = isLit ? [COLORS.lemon, '#FFBE2E'] : [COLORS.ice, COLORS.steel];
  return (
    <Transform {...transform}>
      <StrokedPath d="M-30-146C-44-216 44-216 30-146" color={COLORS.bark} width={8} />
      <GradientPath
        d="M-38-130H38C66-104 66-48 38-22H-38C-66-48-66-104-38-130Z"
        colors={glassColors}
      />
      {isLit && (
        <path d="M0-122C10-102 36-90 36-62C36-22-36-22-36-62C-36-90-10-102 0-122Z" fill="#FFFBE0" />
      )}
      <Gloss d="M-46-80Q-45-100-35-112" width={6} opacity={0.8} />
      <ShadedBox y={-162} width={26} height={16} fill={COLORS.gold} />
      <ShadedPath d="M-44-134C-36-170 36-170 44-134Z" fill={color} lightOffset={[-9, -5]} />
      <ShadedBox y={-131} width={104} height={16} radius={8} fill={color} />
      <PolkaDots points="-16,-148 0,-150 16,-148" radius={3.5} color={COLORS.lemon} />
      <ShadedBox y={-21} width={88} height={16} radius={7} fill={color} />
      <ShadedBox y={-8} width={110} height={16} radius={8} fill={color} />
      <PropFace expression={expression} y={-68} scale={0.9} />
    </Transform>
  );
}
