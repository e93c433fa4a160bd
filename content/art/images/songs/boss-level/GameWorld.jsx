import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor, mixColors } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { CLOUD_BITMAP, HEART_BITMAP } from './bitmaps.js';
import { PixelSprite } from './PixelSprite.jsx';

function SteppedHills({ y, color, phase }) {
  const steps = Array.from(
    { length: 40 },
    (_, index) =>
      `V${y - 30 * Math.round(2.4 * Math.sin(index / 2.6 + phase) + Math.sin(index / 1.3))}h30`,
  );
  return <path d={`M0 900${steps.join('')}V900Z`} fill={color} />;
}

/** A banded sky from `topColor` to `horizonColor`, with square stars and stepped hills. */
export function GameWorld({ topColor, horizonColor, horizonY = 560 }) {
  const getShade = (ratio) => mixColors(topColor, horizonColor, ratio);
  return (
    <>
      <GridRepeat rowCount={12} step={[0, 75]}>
        {(index) => (
          <rect width={1200} height={76} fill={getShade(Math.min(1, (index * 75) / horizonY))} />
        )}
      </GridRepeat>
      <Scatter area={[0, 0, 1200, 420]} count={30} opacity={0.7}>
        <rect width={8} height={8} fill="white" />
      </Scatter>
      <PixelSprite bitmap={CLOUD_BITMAP} x={130} y={330} scale={20} color={getShade(0.9)} />
      <PixelSprite bitmap={CLOUD_BITMAP} x={1060} y={190} scale={24} color={getShade(0.6)} />
      <SteppedHills y={horizonY} color={getShade(0.55)} phase={1} />
      <SteppedHills y={horizonY + 130} color={getShade(0.22)} phase={4} />
    </>
  );
}

/** A grid of beveled blocks, each 80 units wide. Origin at the top left corner. */
export function Blocks({ color, turfColor, columnCount, rowCount, ...transform }) {
  return (
    <Transform {...transform}>
      <GridRepeat columnCount={columnCount} rowCount={rowCount} step={[80, 80]}>
        <rect width={80} height={80} fill={darkenColor(color, 0.3)} />
        <rect width={70} height={70} fill={lightenColor(color, 0.2)} />
        <rect x={10} y={10} width={60} height={60} fill={color} />
        <path d="M20 20h10v10h-10ZM50 50h10v10h-10Z" fill={darkenColor(color, 0.15)} />
      </GridRepeat>
      {turfColor && (
        <GridRepeat columnCount={columnCount} step={[80, 0]}>
          <path d="M0 0H80V20H60V30H40V20H20V30H0Z" fill={turfColor} />
        </GridRepeat>
      )}
    </Transform>
  );
}

export function Lives() {
  return (
    <GridRepeat x={130} y={205} columnCount={3} step={[72, 0]}>
      <PixelSprite bitmap={HEART_BITMAP} scale={8} />
    </GridRepeat>
  );
}

export function HealthBar(transform) {
  return (
    <Transform {...transform}>
      <rect
        width={430}
        height={54}
        fill="#1B1040"
        stroke="white"
        strokeWidth={8}
        strokeLinejoin="miter"
      />
      <GridRepeat x={12} y={12} columnCount={10} step={[41, 0]}>
        {(index) => <rect width={36} height={30} fill={index < 6 ? '#FF4F6E' : COLORS.plum} />}
      </GridRepeat>
    </Transform>
  );
}
