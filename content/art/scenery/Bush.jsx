import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';
import { Foliage } from './Foliage.jsx';

/** Origin at bottom center; 270 units wide and 130 high. */
export function Bush({ color = '#35B879', berryColor, seed = 1, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow y={-2} radius={146} />
      <Foliage
        y={-66}
        radiusX={88}
        radiusY={66}
        color={darkenColor(color, 0.08)}
        fruitColor={berryColor}
        seed={seed}
      />
      <Foliage x={76} y={-36} radiusX={60} radiusY={40} color={color} seed={seed + 1} />
      <Foliage
        x={-64}
        y={-40}
        radiusX={72}
        radiusY={46}
        color={lightenColor(color, 0.06)}
        fruitColor={berryColor}
        seed={seed + 2}
      />
    </Transform>
  );
}
