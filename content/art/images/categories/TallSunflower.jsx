import { Leaf } from '../../scenery/Leaf.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** Origin at the base of the stem; the bloom has radius 110 and is centered on (0, -height). */
export function TallSunflower({ height = 300, expression = 'grin', ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={`M0 0Q-14 ${-height / 2} 0 ${-height}`} color={COLORS.pine} width={16} />
      <Symmetric>
        <Leaf y={-height * 0.1} rotation={66} scale={1.8} />
      </Symmetric>
      <Transform y={-height}>
        {[COLORS.amber, COLORS.gold].map((color, index) => (
          <RadialRepeat key={color} count={12} rotation={index * 15}>
            <path d="M0-44C-30-66-16-98 0-112C16-98 30-66 0-44Z" fill={color} />
          </RadialRepeat>
        ))}
        <ShadedOval rx={60} fill="#D18A4D" />
        <PropFace y={-4} scale={1.25} expression={expression} />
      </Transform>
    </Transform>
  );
}
