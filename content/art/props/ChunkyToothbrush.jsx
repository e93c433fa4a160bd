import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** An upright toothbrush, 240 units tall, with a handle wide enough for a face. */
export function ChunkyToothbrush({ color = COLORS.mint, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox x={26} y={-200} width={44} height={64} radius={8} fill="#C7E8FF">
        <StrokedPath d="M-20-16H24M-20 0H24M-20 16H24" color="#6CC6FA" />
      </ShadedBox>
      <ShadedPath
        d="M47-186C47-170 72-174 70-196Q68-206 73-212Q78-222 66-222Q47-226 47-210Z"
        fill={COLORS.pink}
        lightOffset={[-4, -4]}
      >
        <Gloss d="M57-186Q61-194 58-201T62-214" width={5} opacity={0.9} />
      </ShadedPath>
      <ShadedPath
        d="M-15-226Q-15-242 0-242Q15-242 15-226V-172Q10-160 10-148C10-124 31-116 31-76C31-30 24 0 0 0C-24 0-31-30-31-76C-31-116-12-124-12-148Z"
        fill={color}
        lightOffset={[-7, -3]}
      >
        <Gloss d="M-30-42Q0-32 30-42M-30-26Q0-16 30-26" width={6} />
      </ShadedPath>
      <Gloss d="M-5-226V-190" width={5} />
      <PropFace expression={expression} y={-82} scale={0.72} />
    </Transform>
  );
}
