import { Transform } from './Transform.jsx';

/** Draws `count` copies of the children, rotated evenly around the origin. */
export function RadialRepeat({ count, children, ...transform }) {
  return (
    <Transform {...transform}>
      {Array.from({ length: count }, (_, index) => (
        <g key={index} transform={`rotate(${(index * 360) / count})`}>
          {children}
        </g>
      ))}
    </Transform>
  );
}
