import { GradientPath } from '../shared/GradientPath.jsx';
import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';

/** Sprigged wallpaper above a paneled wainscot, from y = 0 to `floorY`. */
export function InteriorWall({
  color = '#FFE3C2',
  panelColor = '#8FD6C8',
  width = 1200,
  floorY = 660,
}) {
  const panelTop = floorY - 170;
  const columnCount = Math.ceil(width / 120) + 1;
  return (
    <g>
      <GradientPath
        d={`M0 0H${width}V${floorY}H0Z`}
        colors={[darkenColor(color, 0.07), color, color]}
      />
      <GridRepeat
        y={50}
        columnCount={columnCount}
        rowCount={Math.ceil(panelTop / 90)}
        step={[120, 90]}
        stagger={60}
      >
        <path
          d="M0 10Q-18 6-16-8Q-2-6 0 10Q2-6 16-8Q18 6 0 10ZM0-4Q-8-14 0-22Q8-14 0-4Z"
          fill={darkenColor(color, 0.5)}
          fillOpacity={0.13}
        />
      </GridRepeat>
      <rect y={panelTop} width={width} height={170} fill={panelColor} />
      <GridRepeat x={16} y={panelTop + 34} columnCount={columnCount} step={[120, 0]}>
        <rect width={88} height={96} rx={12} fill={darkenColor(panelColor, 0.08)} />
      </GridRepeat>
      <StrokedPath
        d={`M0 ${panelTop}H${width}M0 ${floorY - 9}H${width}`}
        color={lightenColor(panelColor, 0.45)}
        width={18}
      />
    </g>
  );
}
