import { ArchedDoor } from '../../scenery/ArchedDoor.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { lightenColor } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

const WALL_COLOR = '#FFF3FA';

function Tower({ height, roofColor, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={`M-44 0L-38 ${-height}H38L44 0Z`} fill={WALL_COLOR} lightOffset={[-18, 0]}>
        <Scatter area={[-36, -height, 72, height]} count={6} seed={height}>
          <StrokedPath d="M-7 0H7" color="#EBD3F5" width={9} />
        </Scatter>
      </ShadedPath>
      <Transform y={-height}>
        <path
          d="M-13 70V44C-13 24 13 24 13 44V70Z"
          fill="#FFD966"
          stroke="#C9A3F0"
          strokeWidth={5}
        />
        <StrokedPath d="M0-116V-166" color={COLORS.amber} />
        <path d="M2-168Q24-170 48-154Q24-150 2-140Z" fill={COLORS.gold} />
        <ShadedPath
          d="M-58 0Q-18-56 0-126Q18-56 58 0Q0 20-58 0Z"
          fill={roofColor}
          lightOffset={[-14, 0]}
        >
          <StrokedPath
            d="M-50-26Q0-8 50-26M-30-60Q0-46 30-60"
            color={lightenColor(roofColor, 0.35)}
          />
        </ShadedPath>
      </Transform>
    </Transform>
  );
}

/** Origin at bottom center; 440 units wide and 560 high. */
export function Castle(transform) {
  return (
    <Transform {...transform}>
      <Tower height={390} roofColor={COLORS.pink} />
      <Tower x={-84} height={290} scale={0.9} roofColor={COLORS.purple} />
      <Tower x={84} height={320} scale={0.9} roofColor="#4CC9E0" />
      <GridRepeat x={-118} y={-170} columnCount={6} step={[42, 0]}>
        <rect width={28} height={40} rx={6} fill="#F2DBFA" />
      </GridRepeat>
      <rect x={-150} y={-146} width={300} height={146} fill="#F2DBFA" />
      <Tower x={-160} height={200} roofColor="#4CC9E0" />
      <Tower x={160} height={200} roofColor={COLORS.pink} />
      <ArchedDoor y={-6} frameColor={COLORS.gold} />
    </Transform>
  );
}
