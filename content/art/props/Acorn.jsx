import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 160 units wide and 200 tall. */
export function Acorn({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-166Q-2-186-14-194" color={COLORS.bark} width={14} />
      <ShadedPath d="M-66-116H66C74-56 48-22 12-9Q0 8-12-9C-48-22-74-56-66-116Z" fill="#F5B264" />
      <ShadedPath
        d="M-68-102Q-86-100-82-120C-72-188 72-188 82-120Q86-100 68-102Q0-112-68-102Z"
        fill={COLORS.brown}
      >
        <StrokedPath
          d="M-44-152q11 13 22 0q11 13 22 0q11 13 22 0q11 13 22 0M-66-130q11 13 22 0q11 13 22 0q11 13 22 0q11 13 22 0q11 13 22 0q11 13 22 0"
          color={COLORS.tan}
        />
      </ShadedPath>
      <PropFace expression={expression} y={-70} scale={1.2} />
    </Transform>
  );
}
