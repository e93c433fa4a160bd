import { Foliage } from '../../../scenery/Foliage.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { OakTree } from '../../../scenery/OakTree.jsx';
import { PoplarTree } from '../../../scenery/PoplarTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor, mixColors } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const BRICK_STEP = [112, 52];

/** Origin at the top left corner. A brick with its mortar is 112 by 52 units. */
export function GardenWall({ colors, columnCount = 12, rowCount, ...transform }) {
  const width = columnCount * BRICK_STEP[0];
  const brickColors = [
    colors.brick,
    lightenColor(colors.brick, 0.09),
    colors.brick,
    darkenColor(colors.brick, 0.06),
    colors.brick,
  ];
  return (
    <Transform {...transform}>
      <ShadedPath
        d={`M0 0H${width}V${rowCount * BRICK_STEP[1]}H0Z`}
        fill={colors.mortar}
        lightOffset={[0, 26]}
      >
        <GridRepeat
          x={-56}
          columnCount={columnCount + 1}
          rowCount={rowCount}
          step={BRICK_STEP}
          stagger={56}
        >
          {(index) => (
            <rect
              x={3}
              y={3}
              width={106}
              height={46}
              rx={9}
              fill={brickColors[((index * index) % 17) % brickColors.length]}
            />
          )}
        </GridRepeat>
      </ShadedPath>
      <GridRepeat x={56} y={-6} columnCount={columnCount} step={BRICK_STEP}>
        <ShadedBox width={122} height={34} radius={12} fill={lightenColor(colors.mortar, 0.12)} />
      </GridRepeat>
    </Transform>
  );
}

/** The sky and the treetops behind a wall whose top is at `horizonY`. `children` are in the sky. */
export function GardenSky({ colors, horizonY, children }) {
  return (
    <g>
      <Sky colors={colors.sky} height={900} horizonY={horizonY} />
      {children}
      <TreeLine y={horizonY + 30} color={colors.trees} scale={0.8} />
      <Tint color={colors.trees} amount={colors.haze}>
        <PoplarTree x={30} y={horizonY + 60} scale={0.6} />
        <OakTree x={1170} y={horizonY + 90} scale={0.72} fruitColor={COLORS.red} />
      </Tint>
    </g>
  );
}

export function Lawn({ colors, y }) {
  return (
    <g>
      <Hill
        ridge={[y, y - 8, y + 4, y - 6, y]}
        color={colors.lawn}
        bottomColor={mixColors(colors.lawn, colors.plant, 0.7)}
      />
      <Grass area={[0, y, 1200, 14]} color={colors.lawn} count={22} />
      <Grass area={[0, y + 50, 1200, 850 - y]} color={colors.plant} count={18} />
    </g>
  );
}

/** Origin at bottom center; 280 units wide and 210 tall. */
export function RoseBush({ colors, isAsleep, ...transform }) {
  return (
    <Transform {...transform}>
      <Foliage y={-95} radiusX={140} radiusY={110} color={colors.plant} seed={4} />
      <Scatter
        area={[-105, -180, 210, 140]}
        count={5}
        seed={3}
        scaleRange={[0.9, 1.15]}
        maxRotation={24}
      >
        <RadialRepeat count={5}>
          <circle cy={-15} r={15} fill="#F0457F" />
        </RadialRepeat>
        <circle r={20} fill="#FF8FB5" />
        {isAsleep ? (
          <PropFace expression="asleep" scale={0.48} />
        ) : (
          <StrokedPath
            d="M0 0C8-2 8 10-1 10C-14 8-12-12 2-12Q12-11 15-2"
            color={COLORS.crimson}
            width={3.5}
          />
        )}
      </Scatter>
    </Transform>
  );
}
