import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** Origin at its base; 400 units wide. `children` stand on the platform at y = -190. */
export function LifeguardTower({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={200} />
      <Symmetric>
        <StrokedPath d="M120-180L-140-30" color={COLORS.tan} width={14} />
        <StrokedPath d="M150 0L120-190M176-200V-530" color="white" width={22} />
        <StrokedPath
          d="M150 0L120-190M176-200V-530"
          color={COLORS.red}
          width={22}
          strokeDasharray="34 34"
          strokeLinecap="butt"
        />
      </Symmetric>
      <ShadedPath d="M-210-524L0-630L210-524Z" fill="white">
        <path d="M0-630L-210-524H-126ZM0-630L-42-524H42ZM0-630L126-524H210Z" fill={COLORS.red} />
      </ShadedPath>
      <Transform y={-190}>{children}</Transform>
      <ShadedBox y={-214} width={370} height={90} radius={14} fill="white">
        <GridRepeat x={-185} y={-50} columnCount={4} step={[106, 0]}>
          <rect width={53} height={100} fill={COLORS.red} />
        </GridRepeat>
      </ShadedBox>
      <g fill="none" strokeWidth={22} strokeLinecap="butt">
        <circle cy={-186} r={38} stroke={COLORS.gold} />
        <circle cy={-186} r={38} stroke={COLORS.indigo} strokeDasharray="20 39.7" />
      </g>
    </Transform>
  );
}

/** Faces right. Origin at bottom center; 560 units long and 340 high. */
export function BeachVan(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={300} />
      <ShadedPath
        d="M-270-50V-260Q-270-336-190-336H160Q236-336 256-220Q280-170 276-50Z"
        fill={COLORS.cream}
        lightOffset={[0, -14]}
      >
        <path d="M-280-190H170Q250-180 280-100V0H-280Z" fill={COLORS.mint} />
        <StrokedPath
          d="M-280-140Q-230-170-180-140T-80-140T20-140T120-140"
          color={COLORS.lemon}
          width={14}
        />
        <GridRepeat x={-232} y={-298} columnCount={4} step={[122, 0]}>
          <rect width={104} height={84} rx={18} fill={COLORS.indigo} />
          <Gloss d="M26 60L60 22M54 62L72 42" opacity={0.35} />
        </GridRepeat>
      </ShadedPath>
      <ShadedOval x={268} y={-134} rx={15} ry={24} fill={COLORS.lemon} />
      <StrokedPath d="M-282-54H288" color="#E6E0F5" width={22} />
      <PolkaDots points="-160,-52 160,-52" radius={56} color={COLORS.ink} />
      <PolkaDots points="-160,-52 160,-52" radius={32} color={COLORS.cream} />
      <PolkaDots points="-160,-52 160,-52" radius={16} color={COLORS.orange} />
    </Transform>
  );
}
