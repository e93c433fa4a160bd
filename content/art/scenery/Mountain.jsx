import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINE =
  'M-330 0C-250-50-214-128-168-176Q-150-194-130-176L-112-160C-80-214-52-280-20-312Q0-330 20-310C70-254 92-196 140-150Q160-156 176-136C220-80 260-36 330 0Z';

/** Origin at bottom center; 660 units wide and 320 high. */
export function Mountain({ color = '#9DB4EE', snowColor = '#FFFFFF', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={OUTLINE} fill={color} shadeOpacity={0}>
        <path
          d="M-110-230Q-76-196-56-216Q-42-232-30-206Q-16-180 2-206Q16-228 34-208Q60-184 110-236V-340H-110Z"
          fill={snowColor}
        />
        <path
          d="M4-330C22-270-12-240 16-190S24-110 70-70Q96-40 90 0H340V-330ZM-146-186Q-150-130-118-96Q-96-70-100-30Q-62-96-112-160Z"
          fill={darkenColor(color, 0.6)}
          fillOpacity={0.17}
        />
        <StrokedPath
          d="M-190-96l-20 34M-52-140l-14 30M-30-90l-10 24"
          color={lightenColor(color)}
          width={7}
        />
      </ShadedPath>
    </Transform>
  );
}
