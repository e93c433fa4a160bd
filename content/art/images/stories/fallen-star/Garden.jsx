import { Clip } from '../../../characters/parts/Clip.jsx';
import { Fence } from '../../../scenery/Fence.jsx';
import { Foliage } from '../../../scenery/Foliage.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Mountain } from '../../../scenery/Mountain.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Highlands } from './Highlands.jsx';
import { PALETTE } from './palette.js';

/** Points up from its stalk; 90 units long. */
export function CabbageLeaf({ color = PALETTE.cabbage, ...transform }) {
  return (
    <Transform {...transform}>
      <path
        d="M0 0C-40-6-54-40-38-58Q-38-84-14-82Q0-98 16-82Q40-84 38-58C54-40 40-6 0 0Z"
        fill={color}
      />
      <StrokedPath
        d="M0-4V-70M0-22L-24-44M0-22L24-44M0-46L-14-64M0-46L14-64"
        color={lightenColor(color, 0.35)}
      />
    </Transform>
  );
}

/** Origin at bottom center; 170 units wide. */
export function Cabbage({ isSquashed, ...transform }) {
  return (
    <Transform {...transform}>
      <g transform={isSquashed ? 'scale(1.15 0.56)' : undefined}>
        <Symmetric>
          <CabbageLeaf y={-12} rotation={68} color="#2FA584" />
        </Symmetric>
        <ShadedOval y={-52} rx={48} fill="#BDF2A8" />
        <StrokedPath d="M-24-90Q14-80 20-40M28-86Q10-84 2-76" color={PALETTE.cabbage} />
        <Symmetric>
          <CabbageLeaf x={4} y={2} rotation={40} scale={0.82} />
        </Symmetric>
      </g>
    </Transform>
  );
}

/** Origin at bottom center; 280 units wide and 140 high. */
export function TinyBush(transform) {
  return (
    <Transform {...transform}>
      <ellipse rx={160} ry={20} fill={PALETTE.foreground} opacity={0.5} />
      <Clip d="M-200-200H200V-6Q0 20-200-6Z">
        <Foliage y={-50} radiusX={140} radiusY={94} color={PALETTE.bush} />
      </Clip>
    </Transform>
  );
}

export function CabbageRow({ y, scale, isSquashed }) {
  return (
    <g>
      <StrokedPath d={`M0 ${y}H1200`} color={PALETTE.soil} width={56 * scale} />
      <GridRepeat x={40 * scale} y={y} columnCount={Math.ceil(6.4 / scale)} step={[205 * scale, 0]}>
        {(index) => (
          <Cabbage
            scale={scale}
            rotation={(index % 3) * 7 - 7}
            isSquashed={isSquashed && index % 4 > 0}
          />
        )}
      </GridRepeat>
    </g>
  );
}

/** Hazel's yard at the foot of the mountain. `children` stand on the fence line at `groundY`. */
export function Garden({ sky, groundY, mountainX, children }) {
  return (
    <g>
      <Highlands sky={sky} horizonY={groundY} />
      <Mountain
        x={mountainX}
        y={groundY}
        scale={1.5}
        color={PALETTE.mountain}
        snowColor="#F3DDFF"
      />
      <TreeLine y={groundY} color="#43399A" scale={0.7} />
      <Hill
        ridge={[groundY - 20, groundY, groundY - 10]}
        color={PALETTE.garden}
        bottomColor="#27407A"
      />
      <Fence y={groundY + 30} scale={0.7} postCount={40} color="#A995DB" />
      {children}
      <Tint color={PALETTE.garden} amount={0.4}>
        <CabbageRow y={groundY + 90} scale={0.5} />
      </Tint>
    </g>
  );
}

export function ForegroundCabbages() {
  return (
    <Tint color="#0A4A78" amount={0.55}>
      <Cabbage x={50} y={915} scale={1.5} rotation={12} />
      <Cabbage x={1160} y={925} scale={1.4} rotation={-14} />
    </Tint>
  );
}
