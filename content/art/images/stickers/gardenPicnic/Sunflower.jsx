import { PlumpLeaf } from '../../../props/PlumpLeaf.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const PETAL_OUTLINE = 'M0-36C-22-50-16-76 0-90C16-76 22-50 0-36Z';

export function Sunflower() {
  return (
    <g>
      <StrokedPath d="M0 0Q-6-40 4-90" color={COLORS.pine} width={12} />
      <Symmetric>
        <PlumpLeaf y={-6} rotation={68} />
      </Symmetric>
      <Transform x={4} y={-134} rotation={8}>
        <RadialRepeat count={12} rotation={15}>
          <path d={PETAL_OUTLINE} fill={COLORS.amber} />
        </RadialRepeat>
        <RadialRepeat count={12}>
          <GradientPath d={PETAL_OUTLINE} colors={['#FFE05C', COLORS.gold]} />
        </RadialRepeat>
        <ShadedOval rx={50} fill="#C9834B" />
        <RadialRepeat count={18}>
          <circle cy="-43" r="2.2" fill={COLORS.sand} />
        </RadialRepeat>
        <PropFace expression="grin" y={-5} />
      </Transform>
    </g>
  );
}
