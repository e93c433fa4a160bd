import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Seashell } from './Seashell.jsx';
import { Starfish } from './Starfish.jsx';

function Tower({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-30 0L-24-80L-30-86V-110Q-30-114-26-114H-19Q-15-114-15-110V-102H-8V-110Q-8-114-4-114H4Q8-114 8-110V-102H15V-110Q15-114 19-114H26Q30-114 30-110V-86L24-80L30 0Z"
        fill={color}
        lightOffset={[-6, 0]}
        shadeOpacity={0.1}
      >
        <StrokedPath d="M-26-83H26" color={COLORS.tan} />
      </ShadedPath>
      <path d="M-7-52V-64A7 7 0 0 1 7-64V-52Z" fill={COLORS.brown} />
    </Transform>
  );
}

/** 230 units wide and 224 tall. */
export function Sandcastle({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0-222Q20-224 44-208Q20-194 0-196Z" fill={COLORS.red} />
      <StrokedPath d="M0-170V-222" color={COLORS.brown} width={5} />
      <Tower y={-44} scale={1.2} color="#FFCB70" />
      <Tower x={-70} y={-12} color="#FFCB70" />
      <Tower x={70} y={-12} color="#FFCB70" />
      <ShadedBox y={-54} width={100} height={88} radius={10} fill="#FFDF9E" />
      <path d="M-15-12V-30A15 15 0 0 1 15-30V-12Z" fill={COLORS.brown} />
      <path
        d="M-108 0Q-122-4-110-14Q-84-28-50-18Q0-10 50-18Q84-28 110-14Q122-4 108 0Z"
        fill="#F2B55E"
      />
      <Starfish x={-70} y={-2} scale={0.2} rotation={-12} color={COLORS.red} />
      <Seashell x={68} y={-4} scale={0.19} rotation={12} color={COLORS.aqua} />
      <PropFace expression={expression} y={-73} scale={0.95} />
    </Transform>
  );
}
