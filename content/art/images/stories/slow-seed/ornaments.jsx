import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** Origin at bottom center; 64 units tall. `children` grow from the soil. */
export function Flowerpot({ color = COLORS.blue, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Transform y={-54}>{children}</Transform>
      <ShadedPath d="M-34-50H34L25 0H-25Z" fill={color} lightOffset={[-10, 0]} />
      <ShadedBox y={-54} width={80} height={20} fill={lightenColor(color)} />
    </Transform>
  );
}

/** Origin at the base of the post; 260 units tall. */
export function Birdhouse(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-150" color={COLORS.brown} width={14} />
      <ShadedPath d="M-36-140L-44-206L0-248L44-206L36-140Z" fill={COLORS.lemon} />
      <circle cy={-194} r={15} fill={PALETTE.hole} />
      <StrokedPath d="M-56-200L0-252L56-200" color={COLORS.red} width={15} />
    </Transform>
  );
}

/** Origin at bottom center; 260 units wide and 440 tall. */
export function Trellis(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-30 0L-120-420M30 0L120-420M0 0V-440M-76-110H76M-100-230H100M-128-350H128"
        color={COLORS.cream}
        width={13}
      />
    </Transform>
  );
}

/** Biscuit's dinner bowl with his sock. Origin at bottom center; 160 units wide. */
export function DinnerBowl(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={96} />
      <ShadedPath d="M-62-54H62L82-4Q0 14-82-4Z" fill={COLORS.red} />
      <ellipse
        cy={-54}
        rx={62}
        ry={13}
        fill={COLORS.crimson}
        stroke={COLORS.blush}
        strokeWidth={5}
      />
      <StrokedPath d="M16-54L20-14L-8-8" color={COLORS.cream} width={26} />
      <StrokedPath d="M5-52H27M7-38H29" color={COLORS.blue} width={6} />
      <PolkaDots points="-10,-8 24,-11" radius={11} color={COLORS.blue} />
    </Transform>
  );
}
