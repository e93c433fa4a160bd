import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const BAND_COLORS = ['#FF7D9C', '#FFA95E', '#FFE070', '#7FE09A', '#6CC5FA', '#B48CFA'];
const BAND_WIDTH = 24;

/** A semicircle above the origin, with an outer radius of `radius`. */
export function Rainbow({ radius = 320, ...transform }) {
  return (
    <Transform {...transform}>
      {BAND_COLORS.map((color, index) => {
        const bandRadius = radius - (index + 0.5) * BAND_WIDTH;
        return (
          <StrokedPath
            key={color}
            d={`M${-bandRadius} 0A1 1 0 0 1 ${bandRadius} 0`}
            color={color}
            width={BAND_WIDTH + 1}
            strokeLinecap="butt"
          />
        );
      })}
    </Transform>
  );
}
