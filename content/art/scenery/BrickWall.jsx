import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A wall with a coping. Origin at its top left corner. */
export function BrickWall({
  width,
  height,
  color,
  copingColor = darkenColor(color, 0.25),
  ...transform
}) {
  const brickColors = [
    lightenColor(color, 0.1),
    color,
    color,
    darkenColor(color, 0.05),
    color,
    lightenColor(color, 0.05),
    color,
  ];
  return (
    <Transform {...transform}>
      <ShadedPath
        d={`M0 0H${width}V${height}H0Z`}
        fill={darkenColor(color, 0.13)}
        lightOffset={[-24, 0]}
        shadeOpacity={0.25}
      >
        <GridRepeat
          x={-44}
          y={4}
          columnCount={Math.ceil(width / 88) + 1}
          rowCount={Math.ceil(height / 42)}
          step={[88, 42]}
          stagger={44}
        >
          {(index) => (
            <rect width={82} height={36} rx={6} fill={brickColors[index % brickColors.length]} />
          )}
        </GridRepeat>
        <rect width={width} height={30} fill={COLORS.ink} fillOpacity={0.25} />
      </ShadedPath>
      <ShadedBox x={width / 2} width={width + 36} height={36} radius={9} fill={copingColor} />
    </Transform>
  );
}
