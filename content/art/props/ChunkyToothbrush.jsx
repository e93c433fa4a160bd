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
        d="M47-190C47-176 74-178 73-200Q73-212 79-220Q70-222 62-218Q47-220 47-208Z"
        fill={COLORS.pink}
        lightOffset={[-4, -4]}
      >
        <Gloss d="M58-190Q57-204 66-211" width={5} opacity={0.9} />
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
