import { Glow } from '../shared/Glow.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { lightenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A tent lit from inside. Origin at bottom center; 400 units wide and 290 high. */
export function CampTent({ color = COLORS.orange, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow y={10} radius={280} radiusY={90} />
      <StrokedPath d="M-16-290L10-240M16-290L-10-240" color={COLORS.tan} width={9} />
      <ShadedPath
        d="M0-264Q70-110 184 0Q0 22-184 0Q-70-110 0-264Z"
        fill={color}
        lightOffset={[-30, 0]}
        shadeOpacity={0.2}
      >
        <StrokedPath
          d="M-180-40Q0-16 180-40M-80-186Q0-172 80-186"
          color={COLORS.cream}
          width={14}
        />
      </ShadedPath>
      <GradientPath d="M0-166Q22-60 76 9Q0 14-76 9Q-22-60 0-166Z" colors={['#FFB84D', '#FFF3B8']} />
      <Symmetric>
        <path d="M0-166Q22-60 76 9Q78-30 96-52Q40-96 0-166Z" fill={lightenColor(color, 0.4)} />
      </Symmetric>
    </Transform>
  );
}
