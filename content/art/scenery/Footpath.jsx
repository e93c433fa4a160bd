import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINE =
  'M-22 0C-40 36-150 44-150 104C-150 160-90 176-150 250Q-200 310-300 400Q-380 480-420 560H250C250 360 180 270 110 210C50 160-44 140-44 102C-44 62 30 44 24 0Z';

/** A winding path. Origin at its far end; it widens to 670 units at y = 560. */
export function Footpath({ color = '#F9E2A8', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={OUTLINE} fill={color} lightOffset={[5, 7]} shadeOpacity={0.1}>
        <Scatter area={[-240, 40, 440, 360]} count={34} scaleRange={[0.4, 1.1]}>
          {(index) => (
            <ellipse
              rx={12}
              ry={5}
              fill={index % 2 ? darkenColor(color, 0.1) : lightenColor(color, 0.4)}
            />
          )}
        </Scatter>
      </ShadedPath>
    </Transform>
  );
}
