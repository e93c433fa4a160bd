import { Gloss } from '../../shared/Gloss.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** Faces right, centered on the origin; 500 units wide and 270 high. */
export function BlueWhale(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M230 10C230-150 10-160-70-50C-110 0-160 0-168-56Q-116-72-120-130Q-170-126-190-94Q-220-120-266-108Q-258-58-208-52C-214 70-90 130 50 130C160 130 230 100 230 10Z"
        fill="#5C8DF7"
        lightOffset={[-8, -14]}
      >
        <path d="M-150 90Q0 50 100 62Q190 66 240 36V140H-150Z" fill={COLORS.ice} />
        <StrokedPath d="M-60 100Q100 90 210 76M10 118Q110 116 180 102" color="#B0D4F7" width={5} />
        <PolkaDots points="-6,-62 -30,-30 8,-28" radius={8} color="#9CBDFF" />
      </ShadedPath>
      <path d="M30 50Q20 130-60 140Q-66 80-24 44Z" fill="#4670E0" />
      <Gloss d="M50-90Q90-106 130-94" width={11} opacity={0.45} />
      <PropFace x={126} y={-10} scale={2} expression="grin" />
    </Transform>
  );
}
