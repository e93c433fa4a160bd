import { Transform } from '../../shared/Transform.jsx';
import { INK, WHITE } from '../palette.js';
import { Oval } from './Oval.jsx';

export function Nose({ color = INK, y = 31, scale = 1 }) {
  return (
    <Transform y={y} scale={scale}>
      <path d="M0-10C9-10 15-8 15-3C15 4 6 11 0 11C-6 11-15 4-15-3C-15-8-9-10 0-10Z" fill={color} />
      <Oval x={-4} y={-4.5} rx={5} ry={2.4} rotation={-8} fill={WHITE} opacity={0.55} />
    </Transform>
  );
}
