import { CastShadow } from '../scenery/CastShadow.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 180 units wide; the lid is at y = -190. */
export function Barrel(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={100} />
      <ShadedPath
        d="M-72-190H72Q108-95 72 0Q0 20-72 0Q-108-95-72-190Z"
        fill="#B9723F"
        lightOffset={[-22, 0]}
      >
        <StrokedPath
          d="M-44-190Q-66-95-44 10M-14-190Q-22-95-14 10M14-190Q22-95 14 10M44-190Q66-95 44 10"
          color="#93552F"
        />
        <StrokedPath d="M-100-152Q0-122 100-152M-100-54Q0-22 100-54" color="#625A8F" width={17} />
        <PolkaDots
          points="-50,-141 0,-137 50,-141 -50,-42 0,-38 50,-42"
          radius={3.5}
          color={COLORS.steel}
        />
      </ShadedPath>
      <ellipse cy={-190} rx={70} ry={15} fill={COLORS.tan} stroke="#93552F" strokeWidth={7} />
    </Transform>
  );
}
