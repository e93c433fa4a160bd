import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Transform } from '../../../shared/Transform.jsx';
import { COIN_BITMAP, FIREWORK_BITMAP } from './bitmaps.js';
import { PixelSprite } from './PixelSprite.jsx';

const DOORWAY = 'M-130 0V-340H-100V-380H-60V-410H60V-380H100V-340H130V0Z';
const COIN_COUNTS = [5, 4, 3, 2, 1];

export function TreasureDoor(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-180} radius={560} color="#FF6A3D" opacity={0.9} />
      <GradientPath
        d={DOORWAY}
        colors={['#FFF3A8', '#FF9A2E', '#B84A1E']}
        stroke="#7A3F2A"
        strokeWidth={28}
        strokeLinejoin="miter"
      />
      <path d="M144-350H174V-370H214V20H174V0H144Z" fill={COLORS.brown} />
      <path
        d="M144-290H214V-270H144ZM144-80H214V-60H144ZM186-190H206V-160H186Z"
        fill={COLORS.gold}
      />
      {COIN_COUNTS.map((count, rowIndex) => (
        <GridRepeat
          key={count}
          x={(1 - count) * 30}
          y={12 - rowIndex * 48}
          columnCount={count}
          step={[60, 0]}
        >
          <PixelSprite bitmap={COIN_BITMAP} scale={8} />
        </GridRepeat>
      ))}
      <PixelSprite bitmap={FIREWORK_BITMAP} y={-256} scale={8} color="#FFFFFF" />
    </Transform>
  );
}
