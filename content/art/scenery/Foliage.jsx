import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { Scatter } from '../shared/Scatter.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { buildScallopPath } from './outlines.js';

/** A three-tone mass of leaves centered on the origin, with optional fruit or blossoms. */
export function Foliage({
  color = '#35B879',
  fruitColor,
  radiusX = 120,
  radiusY = 90,
  seed = 1,
  ...transform
}) {
  const lobeCount = Math.round((radiusX + radiusY) / 32) + 5;
  const outline = buildScallopPath({ radiusX, radiusY, lobeCount, seed });
  const area = [-radiusX * 0.68, -radiusY * 0.6, radiusX * 1.36, radiusY * 1.2];
  return (
    <Transform {...transform}>
      <ShadedPath d={outline} fill={color} lightOffset={[-14, -22]} shadeOpacity={0.15}>
        <path
          d={outline}
          fill={lightenColor(color, 0.17)}
          transform={`translate(${-radiusX * 0.26} ${-radiusY * 0.46}) scale(-0.8 0.72)`}
        />
      </ShadedPath>
      <Scatter area={area} count={lobeCount} seed={seed} maxRotation={40}>
        {(index) => (
          <path
            d="M0-10Q11 0 0 11Q-11 0 0-10Z"
            fill={index < lobeCount * 0.6 ? lightenColor(color, 0.36) : darkenColor(color, 0.17)}
          />
        )}
      </Scatter>
      {fruitColor && (
        <Scatter area={area} count={4} seed={seed + 9}>
          <circle r={11} fill={fruitColor} />
          <circle cx={-3} cy={-4} r={3} fill="#FFFFFF" fillOpacity={0.7} />
        </Scatter>
      )}
    </Transform>
  );
}
