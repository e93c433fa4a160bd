import { FoamTrail } from '../../../props/FoamTrail.jsx';
import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { Toothbrush } from '../../../props/Toothbrush.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Timber } from './cast.jsx';

function Wheel(transform) {
  return (
    <Transform {...transform}>
      <circle r={50} fill={COLORS.plum} />
      <circle r={38} fill={COLORS.cream} />
      <RadialRepeat count={8}>
        <StrokedPath d="M0 0V-36" color={COLORS.crimson} width={7} />
      </RadialRepeat>
      <circle r={13} fill={COLORS.gold} />
    </Transform>
  );
}

function Boiler() {
  return (
    <>
      <ShadedPath d="M156-260L150-330L122-380H238L210-330L204-260Z" fill={COLORS.plum} />
      <ShadedBox x={180} y={-388} width={134} height={30} radius={15} fill={COLORS.gold} />
      <ShadedOval x={66} y={-272} rx={38} ry={46} fill={COLORS.gold} />
      <Glow x={316} y={-190} radius={110} color="#FFF6B0" opacity={0.9} />
      <ShadedOval x={296} y={-190} rx={26} ry={34} fill={COLORS.lemon} />
      <ShadedBox x={110} y={-186} width={370} height={176} radius={70} fill={COLORS.red}>
        <rect x={130} y={-90} width={60} height={180} fill={COLORS.plum} />
        <StrokedPath d="M-84-90V90M124-90V90" color={COLORS.gold} width={16} />
        <Gloss d="M-54-60H94" width={13} opacity={0.45} />
        <Tooth x={20} y={54} scale={0.54} expression="joy" />
      </ShadedBox>
      <ShadedPath d="M236-104H286L356-14H236Z" fill={COLORS.gold}>
        <StrokedPath d="M256-84L264-26M280-84L306-26" color={COLORS.amber} width={8} />
      </ShadedPath>
    </>
  );
}

/** Faces right. Origin on the rail; 720 units long and 640 high. Props of `driver` go to Timber. */
export function Locomotive({ driver, ...transform }) {
  return (
    <Transform {...transform}>
      <Boiler />
      <rect
        x={-330}
        y={-500}
        width={300}
        height={320}
        fill="#FFF3D0"
        stroke={COLORS.crimson}
        strokeWidth={20}
      />
      <Toothbrush x={-400} y={-558} rotation={90} scale={2.7} isMirrored color={COLORS.purple} />
      <ShadedBox x={-180} y={-514} width={390} height={42} radius={21} fill={COLORS.red} />
      <StrokedPath d="M-300-538V-584M-150-538V-576" color={COLORS.gold} width={14} />
      <StrokedPath d="M-6-500Q-8-380-30-290" color={COLORS.plum} width={6} />
      <circle cx={-34} cy={-274} r={11} fill={COLORS.gold} />
      {driver && <Timber x={-180} y={-84} scale={0.96} hasShadow={false} {...driver} />}
      <ShadedBox x={-180} y={-142} width={324} height={110} radius={14} fill={COLORS.red} />
      <StrokedPath d="M-340-196H-20" color={COLORS.gold} width={18} />
      <StrokedPath d="M-370-92H270" color={COLORS.plum} width={28} />
      <Wheel x={-190} y={-80} scale={1.6} />
      <Wheel x={20} y={-55} scale={1.1} />
      <Wheel x={160} y={-55} scale={1.1} />
      <StrokedPath d="M-166-50L30-38H170" color={COLORS.steel} width={15} />
      <PolkaDots points="-166,-50 30,-38 170,-38" radius={10} color={COLORS.gold} />
    </Transform>
  );
}

/** Origin on the rail; 300 units long. `children` stand at y = -140. */
export function Wagon({ color, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Transform y={-140}>{children}</Transform>
      <StrokedPath d="M-176-68H176" color={COLORS.plum} width={18} />
      <ShadedBox y={-110} width={290} height={110} radius={20} fill={color}>
        <Gloss d="M-100-30V30M-50-30V30M0-30V30M50-30V30M100-30V30" opacity={0.3} />
      </ShadedBox>
      <StrokedPath d="M-146-164H146" color={COLORS.cream} width={18} />
      <Symmetric>
        <Wheel x={82} y={-45} scale={0.9} />
      </Symmetric>
    </Transform>
  );
}

/** Rises from the origin and trails to the left. */
export function BubbleSteam(transform) {
  return (
    <Transform {...transform}>
      <FoamTrail d="M-36-14H44M-14-44H24" width={50} />
      <SoapBubble x={26} y={-76} scale={0.6} />
      <SoapBubble x={-38} y={-100} scale={0.72} color={COLORS.blush} />
      <SoapBubble x={40} y={-170} color={COLORS.lilac} />
      <SoapBubble x={-46} y={-196} scale={0.45} color={COLORS.lemon} />
      <SoapBubble x={-30} y={-284} scale={1.1} color={COLORS.aqua} />
      <SoapBubble x={-140} y={-336} scale={0.55} color={COLORS.blush} />
    </Transform>
  );
}
