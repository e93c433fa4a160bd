import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 190 units wide and 240 tall. `sailRotation` is in degrees. */
export function GardenWindmill({ sailRotation = 45, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-36-136H36L58-8Q59 0 50 0H-50Q-59 0-58-8Z"
        fill="#FFDDB0"
        lightOffset={[-12, 0]}
      />
      <path d="M-14 0V-20A14 14 0 0 1 14-20V0Z" fill={COLORS.mint} />
      <ShadedPath d="M-46-128C-46-206 46-206 46-128Q0-120-46-128Z" fill={COLORS.red} />
      <RadialRepeat count={4} y={-152} rotation={sailRotation}>
        <ShadedBox x={15} y={-66} width={34} height={68} fill={COLORS.blue}>
          <Gloss d="M-16-17H16M-16 0H16M-16 17H16M2-34V34" width={3} opacity={0.8} />
        </ShadedBox>
        <StrokedPath d="M0 0V-102" color={COLORS.brown} width={8} />
      </RadialRepeat>
      <ShadedOval y={-152} rx={13} fill={COLORS.gold} />
      <PropFace expression={expression} y={-64} scale={0.9} />
    </Transform>
  );
}
