import { buildScallopPath } from '../scenery/outlines.js';
import { ShadedOval } from './ShadedOval.jsx';
import { ShadedPath } from './ShadedPath.jsx';
import { Transform } from './Transform.jsx';

const OUTLINE = buildScallopPath({ radiusX: 125, radiusY: 100, lobeCount: 10, seed: 2 });

/** A cloud around `children`, 290 by 240 units. Its dots end at `tail`, [x, y] from its center. */
export function ThoughtBubble({ tail: [tailX, tailY], color = '#FFF9EE', children, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval x={tailX} y={tailY} rx={10} fill={color} />
      <ShadedOval x={tailX * 0.82} y={tailY * 0.82} rx={17} fill={color} />
      <ShadedPath d={OUTLINE} fill={color} shadeOpacity={0.1}>
        {children}
      </ShadedPath>
    </Transform>
  );
}
