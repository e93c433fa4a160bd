import { Gloss } from '../shared/Gloss.jsx';
import { lightenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A hat for a Character, with its origin at the center of the brim; 280 units wide. */
export function Fedora({ color = '#3B3566', bandColor = COLORS.red, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-84 4L-70-74Q-62-98-32-90Q0-76 32-90Q62-98 70-74L84 4Z"
        fill={color}
        lightOffset={[-16, 0]}
        shadeOpacity={0.25}
      >
        <path d="M-90-34Q0-20 90-34V10H-90Z" fill={bandColor} />
        <Gloss d="M-60-48L-55-72" opacity={0.3} />
      </ShadedPath>
      <ShadedPath
        d="M-140-8Q-120-20-84-8Q0 4 84-8Q120-20 140-8C130 36-130 36-140-8Z"
        fill={lightenColor(color, 0.08)}
        shadeOpacity={0.3}
      />
    </Transform>
  );
}
