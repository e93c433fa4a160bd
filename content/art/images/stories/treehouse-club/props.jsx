import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const RUNG_SPACING = 52;

/** Origin at bottom center. `isSnapped` ends both rails in splinters at the top. */
export function Ladder({ rungCount, isSnapped, ...transform }) {
  const height = (rungCount + 0.6) * RUNG_SPACING;
  return (
    <Transform {...transform}>
      <GridRepeat y={-38} rowCount={rungCount} step={[0, -RUNG_SPACING]}>
        <StrokedPath d="M-34 0H34" color="#B9783F" width={12} />
      </GridRepeat>
      <Symmetric>
        <ShadedBox x={36} y={-height / 2} width={16} height={height} fill="#D9964F" />
        {isSnapped && (
          <path d={`M27 ${8 - height}l-6-34l11 14l5-26l6 26l10-12l-8 32Z`} fill={PALETTE.rope} />
        )}
      </Symmetric>
    </Transform>
  );
}

/** Origin at the grip; the pole runs from y = 76 to -230 and the cloth flies right. */
export function ClubFlag(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-220C50-244 100-196 176-222L146-166L180-116C110-92 56-136 0-112Z"
        fill={PALETTE.club}
        lightOffset={[0, -10]}
      >
        <path d="M72-134C20-166 44-210 72-184C102-206 124-160 72-134Z" fill={PALETTE.gold} />
      </ShadedPath>
      <StrokedPath d="M0 76V-230" color={COLORS.bark} width={10} />
      <ShadedOval y={-236} rx={12} fill={PALETTE.gold} />
    </Transform>
  );
}

/** Centered on the origin, with radius 30. */
export function Cookie(transform) {
  return (
    <ShadedOval rx={30} fill="#F2BC70" {...transform}>
      <circle r={30} fill="none" stroke="#C9813F" strokeWidth={6} />
      <PolkaDots points="-13,-9 6,-15 15,3 -2,3 -12,14" radius={4.5} color="#5E3230" />
    </ShadedOval>
  );
}

/** Origin under the plate; 200 units wide and 110 tall. */
export function CookiePlate(transform) {
  return (
    <Transform {...transform}>
      <Cookie x={-26} y={-78} rotation={40} />
      <Cookie x={28} y={-80} />
      <GridRepeat x={-54} y={-40} columnCount={3} step={[54, 0]}>
        <Cookie />
      </GridRepeat>
      <ShadedPath
        d="M-102-26H102Q96-2 50 0H-50Q-96-2-102-26Z"
        fill="#FFFFFF"
        lightOffset={[-6, -6]}
      >
        <StrokedPath d="M-102-24H102" color={COLORS.pink} width={10} />
      </ShadedPath>
    </Transform>
  );
}
