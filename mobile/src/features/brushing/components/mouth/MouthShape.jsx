import { Ellipse, Path, Rect, Svg } from 'react-native-svg';

import { colors, mouthColors } from '../../../../theme';
import { CENTER, getQuadrantArcPath, MOUTH_HEIGHT, MOUTH_WIDTH, TEETH } from './mouthGeometry';

const CENTERED = { cx: CENTER.x, cy: CENTER.y };

function Tooth({ x, y, rotation, width, height, isClean }) {
  return (
    <Rect
      x={-width / 2}
      y={-height / 2}
      width={width}
      height={height}
      rx={9}
      fill={isClean ? mouthColors.cleanTooth : mouthColors.plaqueTooth}
      stroke={mouthColors.toothEdge}
      strokeWidth={1}
      transform={`translate(${x} ${y}) rotate(${rotation})`}
    />
  );
}

export function MouthShape({ scale, quadrantIndex, clearedBugCount }) {
  const highlight = { d: getQuadrantArcPath(quadrantIndex), fill: 'none', strokeLinecap: 'round' };
  return (
    <Svg
      viewBox={`0 0 ${MOUTH_WIDTH} ${MOUTH_HEIGHT}`}
      width={MOUTH_WIDTH * scale}
      height={MOUTH_HEIGHT * scale}
    >
      <Path
        d="M0 108C0 44 56-5 108 1Q120 5 132 1C184-5 240 44 240 108 240 170 186 216 120 216S0 170 0 108Z"
        fill={mouthColors.lips}
      />
      <Ellipse {...CENTERED} rx={109} ry={98} fill={mouthColors.gums} />
      <Ellipse {...CENTERED} rx={92} ry={78} fill={mouthColors.cavity} />
      <Ellipse {...CENTERED} rx={36} ry={32} fill={mouthColors.throat} />
      <Path
        d="M72 160C66 124 104 110 120 124 136 110 174 124 168 160 150 190 90 190 72 160Z"
        fill={mouthColors.tongue}
      />
      <Path
        d="M120 128V150"
        stroke={mouthColors.tongueShade}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path {...highlight} stroke={colors.card} strokeWidth={54} />
      <Path {...highlight} stroke={colors.mint} strokeWidth={47} />
      {TEETH.map((tooth, index) => (
        <Tooth key={index} {...tooth} isClean={tooth.bugIndex < clearedBugCount} />
      ))}
    </Svg>
  );
}
