import { darkenColor } from '../../shared/mixColors.js';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

const SKIN_COLOR = '#3CCB9B';
const BODY =
  'M-290-170Q-220-110-160-170C-110-226-10-224 36-196Q66-230 62-320C30-400 90-446 150-440C240-436 262-322 170-306Q178-160 122-92L124-14Q122 2 88 2T54-14L50-56Q0-44-50-56L-52-14Q-54 2-88 2T-124-14L-130-66C-220-60-290-100-290-170Z';

/** Faces right. Origin between the feet; 540 units wide and 450 high. */
export function Sauropod(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-34-80V-30M30-80V-30" color={darkenColor(SKIN_COLOR, 0.22)} width={52} />
      <PolkaDots
        points="-150,-178 -110,-201 -66,-211 -20,-210 22,-202 58,-248 62,-292"
        radius={20}
        color={COLORS.gold}
      />
      <ShadedPath d={BODY} fill={SKIN_COLOR}>
        <path
          d="M190-300H146C146-160 110-84-40-78L-50-40H50L54-66Q190-90 190-300Z"
          fill="#D3F7B5"
        />
        <PolkaDots
          points="-96,-156 -30,-170 -46,-122"
          radius={17}
          color={darkenColor(SKIN_COLOR, 0.14)}
        />
        <PolkaDots
          points="-150,-124 16,-142 -200,-108 96,-250 86,-210"
          radius={10}
          color={darkenColor(SKIN_COLOR, 0.14)}
        />
        <PolkaDots points="-106,0 -86,1 -66,0 70,0 90,1 110,0" radius={10} />
      </ShadedPath>
      <PropFace x={152} y={-380} scale={1.65} expression="grin" />
    </Transform>
  );
}
