import { Clip } from '../../../characters/parts/Clip.jsx';
import { buildScallopPath } from '../../../scenery/outlines.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** Clods of earth inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function Clods({ color = PALETTE.mud, ...scatter }) {
  return (
    <Scatter scaleRange={[0.35, 1.1]} maxRotation={180} {...scatter}>
      <ShadedPath
        d="M-18-4Q-14-20 2-16Q20-18 20 0Q18 18 0 15Q-20 16-18-4Z"
        fill={color}
        lightOffset={[-4, -5]}
      />
    </Scatter>
  );
}

/** Origin at bottom center; 240 units wide and 80 tall. */
export function DirtPile(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-120 0Q-112-30-80-34Q-66-68-30-64Q0-92 34-66Q72-68 82-36Q114-30 120 0Q0 24-120 0Z"
        fill={PALETTE.soil}
        lightOffset={[-16, -8]}
        shadeOpacity={0.2}
      >
        <PolkaDots points="-60,-24 -16,-50 20,-18 52,-40 -90,-6" radius={5} color="#B57C50" />
      </ShadedPath>
    </Transform>
  );
}

/** Centered on the origin; 260 units wide. `children` stand inside, behind the near rim. */
export function Hole({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d={buildScallopPath({ radiusX: 136, radiusY: 50, lobeCount: 16, seed: 2 })}
        fill={PALETTE.soil}
      />
      <ellipse rx={96} ry={32} fill={PALETTE.mud} />
      <ellipse cy={7} rx={88} ry={25} fill={PALETTE.hole} />
      {children && <Clip d="M-96 0A96 32 0 0 0 96 0H600V-900H-600V0Z">{children}</Clip>}
    </Transform>
  );
}
