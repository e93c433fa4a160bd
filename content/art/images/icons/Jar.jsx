import { Canvas } from '../../shared/Canvas.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';

const GLASS_OUTLINE =
  'M108 62V80C108 94 72 96 72 140V326Q72 366 112 366H272Q312 366 312 326V140C312 96 276 94 276 80V62Z';

/** The app draws stars behind the interior: x 22% to 78%, y 28% to 92%. */
export function Jar() {
  return (
    <Canvas width={384} height={384}>
      <path d={GLASS_OUTLINE} fill={COLORS.sky} fillOpacity="0.2" />
      <path
        d="M288 110Q312 120 312 140V326Q312 366 272 366H112Q84 366 76 346Q90 353 112 353H262Q294 353 294 320Z"
        fill={COLORS.blue}
        opacity="0.2"
      />
      <StrokedPath d={GLASS_OUTLINE} color="#8CCFF7" width={10} />
      <Gloss d="M96 226V146Q96 126 112 116M96 252V262" width={14} opacity={0.75} />
      <ShadedBox x={192} y={44} width={212} height={56} radius={18} fill={COLORS.pink}>
        <Gloss d="M-80-12V8M-48-12V8M-16-12V8M16-12V8M48-12V8M80-12V8" opacity={0.35} width={8} />
      </ShadedBox>
      <StrokedPath d="M104 84H280" color={COLORS.gold} width={10} />
    </Canvas>
  );
}
