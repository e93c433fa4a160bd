import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const CHECK_SIZE = 44;
const CHECK_COUNT = 13;

/** The blanket's cloth, cut to the outline `d`, which must lie within 280 units of the origin. */
export function CheckedCloth({ d, folds, shadeOpacity = 0.2, ...transform }) {
  const start = (-CHECK_SIZE * CHECK_COUNT) / 2;
  return (
    <Transform {...transform}>
      <ShadedPath d={d} fill={PALETTE.checks[0]} shadeOpacity={shadeOpacity}>
        <GridRepeat
          x={start}
          y={start}
          columnCount={CHECK_COUNT}
          rowCount={CHECK_COUNT}
          step={[CHECK_SIZE, CHECK_SIZE]}
        >
          {(index) => (
            <rect width={CHECK_SIZE} height={CHECK_SIZE} fill={PALETTE.checks[index % 5]} />
          )}
        </GridRepeat>
        {folds && <StrokedPath d={folds} color="#3A1C71" width={8} opacity={0.22} />}
      </ShadedPath>
      <StrokedPath d={d} color="#7442C9" width={8} />
      <StrokedPath d={d} color="#FFFFFF" width={2.5} strokeDasharray="6 8" />
    </Transform>
  );
}

/** The blanket on the grass, centered on the origin; 540 by 130 units. */
export function SpreadBlanket(transform) {
  return (
    <Transform {...transform}>
      <g transform="scale(1 0.34) skewX(-20)">
        <CheckedCloth d="M-198-198H198V198H-198Z" />
      </g>
    </Transform>
  );
}

/** A sandwich on a plate; 150 units wide. */
export function Sandwich(transform) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={76} ry={20} fill="#FFFFFF" />
      <StrokedPath d="M-46-10H46" color="#E3A462" width={16} />
      <StrokedPath d="M-46-22H46" color={PALETTE.red} width={10} />
      <StrokedPath
        d="M-52-28q13 10 26 0q13 10 26 0q13 10 26 0q13 10 26 0"
        color="#4CC96B"
        width={9}
      />
      <path d="M-48-38L8-70L48-38Z" fill="#FFEBC2" stroke="#E3A462" strokeWidth={11} />
    </Transform>
  );
}

/** Open and pointing right, with the origin between the handles; 150 units long. */
export function Scissors(transform) {
  return (
    <Transform {...transform}>
      <Transform rotation={90}>
        <Symmetric>
          <path
            d="M12-30Q12-80-30-128Q-30-80-6-36Z"
            fill="#EEF2FF"
            stroke="#7F8CBF"
            strokeWidth={4}
          />
          <StrokedPath d="M2-44L16-22A17 21 0 1 0 18-23" color={PALETTE.red} width={11} />
        </Symmetric>
        <circle cy={-50} r={5} fill={PALETTE.string} />
      </Transform>
    </Transform>
  );
}

/** Centered on the origin; 70 units high. */
export function Spool({ color = PALETTE.string, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox width={40} height={56} fill={color}>
        <Gloss d="M-20-14L20-10M-20-2L20 2M-20 10L20 14" width={2} />
      </ShadedBox>
      <StrokedPath d="M-24-30H24M-24 30H24" color="#E3A462" width={12} />
    </Transform>
  );
}
