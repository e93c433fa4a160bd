import { Clip } from '../../../../characters/parts/Clip.jsx';
import { Bush } from '../../../../scenery/Bush.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Fence } from '../../../../scenery/Fence.jsx';
import { InteriorWindow } from '../../../../scenery/InteriorWindow.jsx';
import { OakTree } from '../../../../scenery/OakTree.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../../shared/Symmetric.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { PALETTE } from '../palette.js';

const JAM_COLORS = ['#EB5257', '#FFB02E', '#8FC94F', '#FF8FB1'];

function JamJar({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-34} width={56} height={68} radius={16} fill={color}>
        <ellipse y={4} rx={16} ry={13} fill={PALETTE.cream} />
      </ShadedBox>
      <ShadedPath
        d="M-22-80H22L32-58Q20-52 12-60Q0-52-12-60Q-20-52-32-58Z"
        fill="#FFFFFF"
        lightOffset={[-5, -4]}
      />
    </Transform>
  );
}

/** The origin is the center of the board, which is 74 units long for each jar. */
export function JamShelf({ jarCount = 4, ...transform }) {
  return (
    <Transform {...transform}>
      <GridRepeat x={(jarCount - 1) * -35} y={-8} columnCount={jarCount} step={[70, 0]}>
        {(index) => (
          <JamJar color={JAM_COLORS[index % JAM_COLORS.length]} scale={index % 2 ? 0.82 : 1} />
        )}
      </GridRepeat>
      <Symmetric>
        <path d={`M${jarCount * 26} 0v46q-22-8-26-46Z`} fill={PALETTE.darkWood} />
      </Symmetric>
      <ShadedBox width={jarCount * 74} height={20} fill={PALETTE.wood} />
    </Transform>
  );
}

function Kettle(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-28-54C-36-112 36-112 28-54" color={PALETTE.shade} width={8} />
      <StrokedPath d="M34-22Q58-26 62-54" color={PALETTE.brass} width={15} />
      <ShadedPath d="M-44 0C-64-88 64-88 44 0Z" fill={PALETTE.brass} />
    </Transform>
  );
}

/** Origin at bottom center; 250 units wide and 240 high, without the kettle and the flue. */
export function Stove(transform) {
  const ironColor = '#6B4558';
  return (
    <Transform {...transform}>
      <CastShadow radius={150} />
      <ShadedBox x={-56} y={-560} width={56} height={700} fill={ironColor} />
      <StrokedPath
        d="M-86-380H-26M-86-540H-26M-84-30L-94-6M84-30L94-6"
        color={ironColor}
        width={20}
      />
      <ShadedBox y={-124} width={230} height={200} radius={28} fill={PALETTE.red} />
      <ShadedBox y={-226} width={254} height={26} radius={12} fill={ironColor} />
      <ShadedBox y={-100} width={166} height={110} radius={22} fill={PALETTE.cream} />
      <ShadedBox y={-98} width={124} height={68} radius={16} fill="#FF9C3D" />
      <PolkaDots points="-60,-184 -20,-184 20,-184 60,-184" radius={11} color={PALETTE.cream} />
      <Kettle x={44} y={-238} />
    </Transform>
  );
}

export function GardenWindow(transform) {
  return (
    <InteriorWindow curtainColor={PALETTE.red} skyColors={['#A8E8F0', '#FFF9D6']} {...transform}>
      <Sun x={-30} y={-50} scale={0.4} />
      <Bush y={150} color="#6FCB7F" berryColor={PALETTE.juice} />
    </InteriorWindow>
  );
}

/** An open door onto the garden. Origin at the threshold; 400 units wide and 540 high. */
export function Doorway(transform) {
  const opening = 'M-180 0V-340A180 180 0 0 1 180-340V0';
  return (
    <Transform {...transform}>
      <path d="M-180 0H180L156 420H-620Z" fill="#FFFBD6" opacity={0.6} />
      <GradientPath d={opening} colors={['#B5EDF0', '#FFF9D0', '#FFF9D0']} />
      <Clip d={opening}>
        <OakTree x={150} y={-100} scale={0.7} color="#9BDB9B" trunkColor="#D9B48A" />
        <ellipse cy={-10} rx={380} ry={120} fill="#BFE88A" />
        <Fence x={-190} y={-90} scale={0.7} postCount={10} />
        <Bush x={-140} y={-60} scale={0.6} color="#6FCB7F" berryColor={PALETTE.juice} />
      </Clip>
      <StrokedPath d={opening} color={PALETTE.darkWood} width={34} strokeLinecap="butt" />
      <ShadedPath d="M190 0V-370Q230-520 310-480V56Z" fill="#3FAF8A">
        <StrokedPath d="M230-480V30M270-500V50" color="#2E8F70" width={5} />
      </ShadedPath>
      <ShadedOval x={288} y={-200} rx={14} fill={PALETTE.brass} />
    </Transform>
  );
}
