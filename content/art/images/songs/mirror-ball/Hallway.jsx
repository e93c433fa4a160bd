import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const DOORWAY = 'M90 720V130Q90 70 150 70H490Q550 70 550 130V720';

/** A wall with an open doorway, through which earlier layers are visible. */
export function Hallway() {
  return (
    <>
      <GradientPath
        d={`M0 0H1200V720H0Z${DOORWAY}Z`}
        fillRule="evenodd"
        colors={['#16104D', '#34268C']}
      />
      <GridRepeat x={640} columnCount={6} step={[100, 0]}>
        <rect width={44} height={720} fill="white" fillOpacity={0.05} />
      </GridRepeat>
      <GradientPath d="M0 720H1200V900H0Z" colors={['#4A2A94', '#21125C']} />
      <path d="M90 720H550L900 900H0Z" fill="#F03F94" fillOpacity={0.6} />
      <StrokedPath d={DOORWAY} color={COLORS.amber} width={36} />
      <StrokedPath d={DOORWAY} color="#FFFBE0" width={18} strokeDasharray="0.1 52" />
      <Transform x={900} y={250}>
        <Glow radius={210} color="#FF5FB0" />
        <path d="M-24 0L-60-24V24ZM24 0L60-24V24Z" fill={COLORS.sky} />
        <ShadedOval rx={34} ry={28} fill={COLORS.lemon} />
        <StrokedPath
          d="M-60-60A85 85 0 1 0 60 60A85 85 0 1 0-60-60L60 60"
          color="#FF5F8F"
          width={13}
        />
      </Transform>
    </>
  );
}
