import { RAINBOW_COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { GoldStar } from './GoldStar.jsx';

/** Centered on the star, which is 200 units wide; the rainbow trail ends near (-200, 170). */
export function WishingStar({ hasTrail = true, expression, ...transform }) {
  return (
    <Transform {...transform}>
      {hasTrail &&
        RAINBOW_COLORS.map((color, index) => {
          const radius = 280 - index * 19;
          const length = radius * (index % 2 === 0 ? 1.12 : 1.24);
          return (
            <StrokedPath
              key={color}
              d={`M40 ${236 - radius}A${radius} ${radius} 0 0 0 ${40 - radius} 236`}
              color={color}
              width={20}
              strokeDasharray={`${length - 40} 999`}
              strokeDashoffset={-40}
            />
          );
        })}
      <GoldStar expression={expression} rotation={12} />
    </Transform>
  );
}
