import { darkenColor } from '../shared/mixColors.js';
import { Transform } from '../shared/Transform.jsx';
import { Foliage } from './Foliage.jsx';
import { LeafSprig } from './LeafSprig.jsx';

/** Leaves that overhang the top left corner, 600 by 260 units. Mirror it for the right corner. */
export function Canopy({ color = '#22996E', fruitColor, seed = 1, ...transform }) {
  return (
    <Transform {...transform}>
      <circle r={120} fill={color} />
      <LeafSprig x={250} y={90} rotation={172} scale={0.62} color={darkenColor(color, 0.1)} />
      <LeafSprig x={470} y={10} rotation={140} scale={0.56} color={color} />
      <Foliage
        x={390}
        y={0}
        radiusX={170}
        radiusY={100}
        color={darkenColor(color, 0.12)}
        seed={seed}
      />
      <Foliage
        x={30}
        y={120}
        radiusX={170}
        radiusY={120}
        color={darkenColor(color, 0.12)}
        fruitColor={fruitColor}
        seed={seed + 1}
      />
      <Foliage
        x={190}
        y={30}
        radiusX={190}
        radiusY={120}
        color={color}
        fruitColor={fruitColor}
        seed={seed + 2}
      />
    </Transform>
  );
}
