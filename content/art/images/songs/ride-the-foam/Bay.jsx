import { FoamTrail } from '../../../props/FoamTrail.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { PalmTree } from '../../../scenery/PalmTree.jsx';
import { Ripples } from '../../../scenery/Ripples.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const WAVE_COLORS = ['#8FF7D6', '#2BD9B8', '#009EAD'];

/** Sky and sea that meet at `horizonY`. `children` are drawn between them. */
export function Bay({
  skyColors = ['#2F9BF0', '#8FDCFB', '#FFF3C2'],
  seaColors = ['#5CE0D2', '#0A8FB5'],
  horizonY = 520,
  children,
}) {
  return (
    <>
      <Sky colors={skyColors} horizonY={horizonY} />
      {children}
      <Water area={[0, horizonY, 1200, 900 - horizonY]} colors={seaColors} />
    </>
  );
}

export function Islet(transform) {
  return (
    <Transform {...transform}>
      <Tint color="#8FDCFB" amount={0.4}>
        <PalmTree x={-30} y={-40} scale={0.3} />
        <PalmTree x={-50} y={-40} scale={0.22} isMirrored />
        <ShadedPath d="M-170 4Q-70-90 30-50Q110-50 170 4Z" fill={COLORS.pine} />
      </Tint>
    </Transform>
  );
}

/** Fills the left of the picture and curls over its center. */
export function CurlingWave() {
  return (
    <>
      <GradientPath
        d="M100 900V300L560 130L800 230C620 330 640 720 1200 770V900Z"
        colors={['#067F8F', '#0AB0AA', '#5CEBCB']}
      />
      <StrokedPath
        d="M620 230C420 380 470 740 900 820M710 260C560 420 640 720 1040 800M500 240C270 380 330 740 700 830"
        color="#8FF7D6"
        width={10}
        opacity={0.35}
      />
      <GradientPath
        d="M0 330C120 40 640-20 860 190Q930 280 850 320C800 170 420 130 280 360C150 620 420 850 1200 830V900H0Z"
        colors={WAVE_COLORS}
      />
      <MotionLines
        d="M620 130C240 110 60 440 220 700M330 150C60 280 10 600 160 820M280 770Q420 860 640 870"
        strokeDasharray="240 40 40 40"
        opacity={0.45}
        width={12}
      />
      <FoamTrail d="M-10 330C120 70 520-10 760 120" width={62} />
      <FoamTrail d="M620 84Q860 130 890 250Q896 320 830 310" width={92} />
      <PolkaDots points="950,340 900,390 968,230 940,410 860,380 900,110" radius={11} />
    </>
  );
}

export function ToothRock({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <Ripples y={-6} scale={1.1} />
      <Tooth edgeColor="#A5CDEB" />
      <FoamTrail d="M-74-16Q0 10 80-16" width={30} shadeColor="#8FE5DC" />
      {children}
    </Transform>
  );
}
