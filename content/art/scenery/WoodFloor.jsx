import { GradientPath } from '../shared/GradientPath.jsx';
import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';

const PLANK_HEIGHT = 60;

/** Floorboards from `y` down to `bottomY`. */
export function WoodFloor({ color = '#DDA169', y = 660, width = 1200, bottomY = 900 }) {
  return (
    <g>
      <GradientPath
        d={`M0 ${y}H${width}V${bottomY}H0Z`}
        colors={[darkenColor(color, 0.14), color, color]}
      />
      <GridRepeat
        x={-220}
        y={y}
        columnCount={Math.ceil(width / 360) + 1}
        rowCount={Math.ceil((bottomY - y) / PLANK_HEIGHT)}
        step={[360, PLANK_HEIGHT]}
        stagger={170}
      >
        <StrokedPath d={`M360 0H0V${PLANK_HEIGHT}`} color={darkenColor(color, 0.2)} width={3} />
        <StrokedPath
          d="M50 24Q100 16 160 24M210 40H290"
          color={lightenColor(color)}
          width={3}
          opacity={0.7}
        />
      </GridRepeat>
    </g>
  );
}
