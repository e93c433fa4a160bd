import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Leaf } from './Leaf.jsx';

/** A stem with broad paired leaves. Origin at its base; 290 units high. */
export function LeafSprig({ color = '#17866B', ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0Q0-120 22-226" color={darkenColor(color, 0.12)} width={7} />
      {[0, 1, 2, 3].map((index) => (
        <Transform
          key={index}
          x={1 + index * index * 1.7}
          y={-44 - index * 50}
          scale={1.6 - index * 0.17}
          rotation={index * 4}
        >
          <Leaf rotation={-58} color={lightenColor(color, 0.07)} />
          <Leaf rotation={58} color={color} />
        </Transform>
      ))}
      <Leaf x={21} y={-220} rotation={12} scale={1.15} color={color} />
    </Transform>
  );
}
