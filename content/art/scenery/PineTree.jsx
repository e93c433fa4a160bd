import { lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

const TIER =
  'M0-170C30-110 76-52 128-22Q138-6 116-2Q94 4 78-8Q56 18 28 2Q0 24-28 2Q-56 18-78-8Q-94 4-116-2Q-138-6-128-22C-76-52-30-110 0-170Z';
const TIER_SNOW = 'M-140-50Q-96-14-70-40Q-44-10-18-36Q10-8 36-38Q70-14 110-60L0-190Z';

/** Origin at the base of the trunk; 260 units wide and 380 high. `snowColor` adds snow. */
export function PineTree({ color = '#1F9E7E', trunkColor = '#8F5A3C', snowColor, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={10} radius={100} />
      <path d="M-24 2Q-14-30-16-70H16Q14-30 24 2Q0 8-24 2Z" fill={trunkColor} />
      {[0, 1, 2, 3].map((index) => (
        <Transform
          key={index}
          y={-56 - index * 78}
          scale={1 - index * 0.165}
          rotation={index % 2 ? 2 : -2}
        >
          <ShadedPath
            d={TIER}
            fill={lightenColor(color, index * 0.05)}
            lightOffset={[-30, -8]}
            shadeOpacity={0.17}
          >
            <StrokedPath
              d="M-64-32l-12 12M-26-34l-6 16M18-32l5 15M58-34l10 12"
              color={lightenColor(color, 0.3)}
              width={5}
            />
            {snowColor && <path d={TIER_SNOW} fill={snowColor} />}
          </ShadedPath>
        </Transform>
      ))}
    </Transform>
  );
}
