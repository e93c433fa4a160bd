import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';
import { Foliage } from './Foliage.jsx';

const TRUNK =
  'M-66 2Q-30-16-28-80Q-26-140-52-176L-104-232L-84-248L-22-194L-14-290H20L22-180L86-240L104-222Q40-164 32-120Q24-24 70 2Q40 10 20 0Q0 14-20 2Q-44 10-66 2Z';

/** Origin at the base of the trunk; 420 units wide and 470 high. */
export function OakTree({
  color = '#35B879',
  trunkColor = '#A8693F',
  fruitColor,
  seed = 1,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <CastShadow x={14} radius={130} />
      <Foliage y={-280} radiusX={180} radiusY={96} color={darkenColor(color, 0.24)} seed={seed} />
      <ShadedPath d={TRUNK} fill={trunkColor} lightOffset={[-16, 0]} shadeOpacity={0.2}>
        <StrokedPath
          d="M-12-24Q-6-46-10-68M10-44V-70M-14-140Q-16-156-24-168"
          color={darkenColor(trunkColor)}
        />
        <ellipse cy={-108} rx={10} ry={15} fill={darkenColor(trunkColor, 0.5)} />
      </ShadedPath>
      <Foliage
        x={4}
        y={-362}
        radiusX={140}
        radiusY={104}
        color={color}
        fruitColor={fruitColor}
        seed={seed + 1}
      />
      <Foliage
        x={112}
        y={-292}
        radiusX={104}
        radiusY={76}
        color={darkenColor(color, 0.05)}
        fruitColor={fruitColor}
        seed={seed + 2}
      />
      <Foliage
        x={-100}
        y={-300}
        radiusX={116}
        radiusY={78}
        color={lightenColor(color, 0.06)}
        fruitColor={fruitColor}
        seed={seed + 3}
      />
    </Transform>
  );
}
