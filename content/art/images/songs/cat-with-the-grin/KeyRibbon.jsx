import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const KEY_WIDTH = 56;
const KEY_COUNT = 26;
const HAS_BLACK_KEY = [false, true, true, false, true, true, true];

function getWaveY(keyIndex) {
  return 70 * Math.sin(keyIndex / 2.7);
}

/** A keyboard that waves to the right of the origin; 1450 units long. */
export function KeyRibbon(transform) {
  return (
    <Transform {...transform}>
      <GridRepeat columnCount={KEY_COUNT} step={[KEY_WIDTH, 0]}>
        {(index) => {
          const rise = getWaveY(index + 1) - getWaveY(index);
          return (
            <g transform={`matrix(1 ${rise / KEY_WIDTH} 0 1 0 ${getWaveY(index)})`}>
              <rect width={KEY_WIDTH} height={186} rx={8} fill="#C9B5E3" />
              <rect
                width={KEY_WIDTH}
                height={170}
                rx={6}
                fill="#FFFDF5"
                stroke="#9C85C2"
                strokeWidth={3}
              />
              {HAS_BLACK_KEY[index % HAS_BLACK_KEY.length] && (
                <rect x={-17} width={34} height={104} rx={6} fill={COLORS.ink} />
              )}
              <StrokedPath d={`M0 0H${KEY_WIDTH}`} color={COLORS.gold} width={10} />
            </g>
          );
        }}
      </GridRepeat>
    </Transform>
  );
}
