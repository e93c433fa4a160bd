import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINE =
  'M-40-20H96Q92 70 112 130Q200 96 262-20H316Q250 140 122 214C96 360 98 560 122 720Q138 830 226 890Q160 908 110 880Q80 920-40 910Z';

/** A trunk along the left edge, from y = 0 to 900. For the right edge use x={1200} isMirrored. */
export function FramingTrunk({ color = '#8F5A3C', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={OUTLINE} fill={color} lightOffset={[-26, -6]} shadeOpacity={0.2}>
        <StrokedPath
          d="M24 180Q36 260 22 340M66 250Q58 300 62 350M20 540Q32 620 22 700M64 590Q62 720 96 820M40 770Q44 820 30 860"
          color={darkenColor(color, 0.2)}
          width={7}
        />
        <ellipse cx={44} cy={444} rx={32} ry={48} fill={lightenColor(color, 0.14)} />
        <ellipse cx={45} cy={446} rx={21} ry={36} fill={darkenColor(color, 0.55)} />
      </ShadedPath>
    </Transform>
  );
}
