import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Blueberry } from './Blueberry.jsx';
import { PlumpLeaf } from './PlumpLeaf.jsx';
import { Strawberry } from './Strawberry.jsx';

function Berries() {
  return (
    <g>
      <PlumpLeaf x={56} y={-90} rotation={52} scale={0.66} />
      <Blueberry x={4} y={-108} scale={0.75} color={COLORS.purple} />
      <Strawberry x={-30} y={-68} rotation={-18} scale={0.74} />
      <Strawberry x={32} y={-68} rotation={18} scale={0.7} />
      <Blueberry x={2} y={-78} scale={0.68} />
      <Blueberry x={-68} y={-78} scale={0.56} />
    </g>
  );
}

/** 180 units wide and 194 tall; the top of the handle is at y = -188. */
export function BerryBasket({ isEmpty, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-72-84C-80-222 80-222 72-84" color={COLORS.brown} width={13} />
      <StrokedPath
        d="M-72-84C-80-222 80-222 72-84"
        color={COLORS.tan}
        width={13}
        strokeDasharray="7 13"
        strokeLinecap="butt"
      />
      {!isEmpty && <Berries />}
      <ShadedPath d="M-82-80H82L70-24Q65 0 42 0H-42Q-65 0-70-24Z" fill="#F0B873">
        <StrokedPath
          d="M-76-54H-62M-52-42H-64M-66-28H-52M-50-14H-34M-10-11H10M76-54H62M52-42H64M66-28H52M50-14H34M-50-58H-42M50-58H42"
          color="#CF8B49"
          width={6}
        />
      </ShadedPath>
      <ShadedBox y={-78} width={180} height={20} radius={10} fill="#CF8B49" />
      <PropFace expression={expression} y={-45} />
    </Transform>
  );
}
