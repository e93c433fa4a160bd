import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { WHITE } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';
import { OpenMouth } from './Mouth.jsx';

/** The lower mandible is a rim around the mouth opening, so a beak can show every expression. */
export function Beak({ shape, beak }) {
  const { upperPath, closedPath, color, lowerColor, openingScale } = beak;
  return (
    <g>
      {shape.opening ? (
        <Transform scale={openingScale}>
          <StrokedPath d={shape.opening} color={lowerColor} width={20} />
          <OpenMouth d={shape.opening} shape={shape} />
        </Transform>
      ) : (
        <path d={closedPath} fill={lowerColor} />
      )}
      <Transform y={shape.opening ? -5 : 0}>
        <ShadedPath d={upperPath} fill={color} lightOffset={[-2, -3]}>
          <Oval x={-8} y={-11} rx={7} ry={3} rotation={-25} fill={WHITE} opacity={0.55} />
        </ShadedPath>
      </Transform>
    </g>
  );
}
