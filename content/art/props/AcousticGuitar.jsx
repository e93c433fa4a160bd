import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Upright; 150 units wide and 370 tall. */
export function AcousticGuitar(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-196C62-196 66-150 50-122C44-108 76-96 76-56C76 18-76 18-76-56C-76-96-44-108-50-122C-66-150-62-196 0-196Z"
        fill="#F5A845"
        shadeOpacity={0.25}
      />
      <StrokedPath d="M0-150V-320" color={COLORS.bark} width={24} />
      <circle cy={-118} r={25} fill={COLORS.ink} stroke={COLORS.cream} strokeWidth={6} />
      <PolkaDots points="-24,-352 -24,-330 24,-352 24,-330" radius={7} color={COLORS.cream} />
      <ShadedBox y={-340} width={38} height={58} radius={10} fill={COLORS.brown} />
      <StrokedPath d="M-22-52H22" color={COLORS.bark} width={14} />
      <StrokedPath d="M-7-54V-340M0-54V-350M7-54V-340" color={COLORS.cream} width={2} />
    </Transform>
  );
}
