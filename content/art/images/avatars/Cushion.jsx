import { mirrorPath } from '../../characters/geometry.js';
import { Pompom } from '../../characters/parts/Pompom.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';

/** Seats the `rest` body, whose head must stay at its standing height. */
export function Cushion() {
  return (
    <g>
      <Symmetric>
        <Pompom x={146} y={-33} scale={0.45} color={COLORS.gold} />
      </Symmetric>
      <ShadedPath
        d={mirrorPath('M0-78C70-78 126-72 140-34C128 4 70 8 0 8')}
        fill="#E8559A"
        lightOffset={[-8, -12]}
      >
        <StrokedPath
          d="M-142-36Q0 10 142-36"
          color={COLORS.lemon}
          width={4}
          strokeDasharray="9 11"
        />
      </ShadedPath>
    </g>
  );
}
