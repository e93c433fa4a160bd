import { GradientPath } from '../shared/GradientPath.jsx';
import { darkenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { SKY_COLORS } from './Sky.jsx';

const PANE = 'M-110 130V-40C-110-180 110-180 110-40V130Z';

function Curtain({ color, isMirrored }) {
  return (
    <Transform isMirrored={isMirrored}>
      <ShadedPath
        d="M-160-170H-50Q-60-40-126 30Q-104 90-108 160Q-136 172-166 158Q-168 90-154 30Q-170-60-160-170Z"
        fill={color}
      >
        <StrokedPath
          d="M-128-160Q-126-60-142 10M-92-160Q-98-70-132 4M-140 56V146"
          color={darkenColor(color, 0.14)}
          width={5}
        />
      </ShadedPath>
      <StrokedPath d="M-156 30H-124" color="#FFC933" width={13} />
    </Transform>
  );
}

/** Centered on the origin; 360 by 350 units. `children` are the view, clipped to the pane. */
export function InteriorWindow({
  skyColors = SKY_COLORS.day,
  frameColor = '#FFF9EE',
  curtainColor = '#FF8FB1',
  children,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <ShadedPath d={PANE} fill={frameColor} lightOffset={[14, 14]}>
        <GradientPath d={PANE} colors={skyColors} />
        {children}
      </ShadedPath>
      <StrokedPath d={PANE} color={frameColor} width={16} />
      <StrokedPath d="M0-142V130M-110 0H110" color={frameColor} width={8} />
      <StrokedPath d="M-128 138H128" color={darkenColor(frameColor, 0.08)} width={22} />
      <Curtain color={curtainColor} />
      <Curtain color={curtainColor} isMirrored />
      <StrokedPath d="M-178-172H178" color="#A8693F" width={13} />
    </Transform>
  );
}
