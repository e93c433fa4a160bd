import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Rock } from '../../../scenery/Rock.jsx';
import { Blur } from '../../../shared/Blur.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const STONE_COLOR = '#6F68B8';
const OUTLINE =
  'M-430 0L-452-130Q-456-160-440-184L-400-250L-392-450Q-390-486-364-510L-270-590L-170-610L-110-672Q-90-690-56-688L150-672Q186-668 210-644L262-590L340-560Q366-548 374-520L420-330L412-250L456-150Q466-124 460-96L436 0Q0 34-430 0Z';
const FACETS =
  'M-460-150L-384-120L-350 20H-460ZM-400-250L-340-300L-326-450L-250-520L-170-610L-420-620ZM262-590L290-480L356-400L362-290L412-250L470-600ZM470-130L390-110L350 20H470Z';

/** Origin at bottom center; 910 units wide and 690 high. `children` are shadows on its lit face. */
export function Boulder({ lightColor = '#FFCB6B', children, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow y={10} radius={500} />
      <ShadedPath d={OUTLINE} fill={STONE_COLOR} lightOffset={[-24, -8]} shadeOpacity={0.22}>
        <Blur radius={30}>
          <rect x={-600} y={-800} width={1200} height={1000} fill={STONE_COLOR} />
          <ellipse cy={-270} rx={410} ry={380} fill={lightColor} opacity={0.92} />
        </Blur>
        <Glow y={-260} radius={520} color={lightenColor(lightColor, 0.3)} opacity={1} />
        <path d={FACETS} fill={PALETTE.shadow} opacity={0.2} />
        <StrokedPath
          d="M-326-450L-290-420L-296-370M-290-420L-256-428M40-680L56-620L30-584M56-620L100-606M390-110L340-140L336-190M-384-120L-330-140L-300-112"
          color={PALETTE.shadow}
          width={6}
          opacity={0.25}
        />
        <Scatter
          area={[-420, -660, 840, 640]}
          count={50}
          opacity={0.1}
          maxRotation={40}
          scaleRange={[0.3, 1.2]}
        >
          <ellipse rx={13} ry={7} fill={PALETTE.shadow} />
        </Scatter>
        {children}
        <path
          d="M110-700Q100-646 150-646Q164-606 204-614Q216-560 262-562Q290-510 330-522Q350-480 400-490V-700ZM-400-470Q-350-460-340-506Q-290-500-278-552Q-220-546-206-640H-400Z"
          fill={PALETTE.moss}
        />
      </ShadedPath>
      <Rock x={400} y={30} scale={1.1} color={STONE_COLOR} mossColor={PALETTE.moss} />
      <Rock x={-410} y={24} scale={0.7} color={STONE_COLOR} />
      <Grass area={[-400, 24, 760, 12]} count={7} color={PALETTE.moss} />
    </Transform>
  );
}
