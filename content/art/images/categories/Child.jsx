import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { buildScallopPath } from '../../scenery/outlines.js';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

const SKIN_COLOR = '#D9925F';
const HAIR_COLOR = '#4F2C3D';

/** A child with raised arms. Origin between the feet; 330 units wide and 450 high. */
export function Child(transform) {
  return (
    <Transform {...transform}>
      <path
        d={buildScallopPath({ radiusX: 122, radiusY: 96, lobeCount: 12, seed: 2 })}
        transform="translate(0 -346)"
        fill={HAIR_COLOR}
      />
      <Symmetric>
        <StrokedPath d="M32-80L38-24M60-190Q130-176 142-244" color={SKIN_COLOR} width={34} />
        <circle cx={143} cy={-252} r={24} fill={SKIN_COLOR} />
        <circle cx={96} cy={-296} r={18} fill={SKIN_COLOR} />
        <path d="M16 0V-24Q40-42 66-26Q86-18 82 0Z" fill={COLORS.red} />
        <StrokedPath d="M18 0H80" color="#FFFFFF" width={9} />
        <path d="M-1-120H60L66-62H8L-1-80Z" fill={COLORS.indigo} />
      </Symmetric>
      <ShadedPath
        d="M-40-222H40L94-210L90-164L60-166L66-104Q0-90-66-104L-60-166L-90-164L-94-210Z"
        fill={COLORS.gold}
      />
      <GlossyHeart y={-156} scale={0.38} />
      <ShadedOval y={-302} rx={96} ry={88} fill={SKIN_COLOR} shadeOpacity={0.1} />
      <PolkaDots points="-76,-362 -40,-378 0,-382 40,-378 76,-362" radius={30} color={HAIR_COLOR} />
      <PropFace y={-296} scale={1.9} expression="grin" />
    </Transform>
  );
}
