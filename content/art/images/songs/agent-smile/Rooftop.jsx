import { BrickWall } from '../../../scenery/BrickWall.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Skyline } from '../../../scenery/Skyline.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** The night city behind a roof whose floor starts at y = 690. `children` are in the sky. */
export function Rooftop({ seed = 1, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Sky colors={['#0B1140', '#17357A', '#2A8FB0']} />
      <StarField seed={seed} count={45} />
      {children}
      <Skyline x={-50} y={640} scale={1.1} color="#22569A" windowColor="#6FC6E8" seed={seed} />
      <Skyline x={-20} y={700} color="#162C69" seed={seed + 3} />
      <BrickWall x={-20} y={630} width={1260} height={70} color="#34408A" copingColor="#5666B8" />
      <GradientPath d="M0 690H1200V1000H0Z" colors={['#3A4C9C', '#141A4D']} />
      <StrokedPath
        d="M0 750H1200M0 840H1200M200 690L40 900M480 690L430 900M760 690L820 900M1020 690L1190 900"
        color="#141A4D"
        opacity={0.35}
      />
    </Transform>
  );
}

export function WaterTower(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-70 0L-54-170M70 0L54-170M-66-20L56-160M66-20L-56-160"
        color="#0F1A4F"
        width={12}
      />
      <ShadedBox y={-240} width={160} height={160} radius={12} fill="#3D4C9E">
        <StrokedPath d="M-48-80V80M-16-80V80M16-80V80M48-80V80" color="#2B377F" />
        <StrokedPath d="M-80-36H80M-80 44H80" color="#0F1A4F" width={8} />
      </ShadedBox>
      <ShadedPath d="M-98-314L0-384L98-314Z" fill="#5C6FC7" />
    </Transform>
  );
}

export function RoofVent(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-110Q0-160 56-160" color="#0D123D" width={84} />
      <ellipse cx={78} cy={-160} rx={26} ry={50} fill="#070A2B" stroke="#2C3A85" strokeWidth={9} />
      <StrokedPath d="M-46-70H46" color="#2C3A85" width={12} />
    </Transform>
  );
}
