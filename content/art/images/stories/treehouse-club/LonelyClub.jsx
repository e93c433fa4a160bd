import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Leaf } from '../../../scenery/Leaf.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Mabel } from './cast.jsx';
import { PALETTE } from './palette.js';

const SLUMPED_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: 7,
  headTurn: 0.5,
  leftHand: { x: -8, y: -52 },
  rightHand: { x: 112, y: -70, bend: 8 },
};

function LeafFlag(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={40} />
      <Leaf x={4} y={-314} scale={2.5} rotation={-96} color={PALETTE.gold} />
      <StrokedPath d="M0 0L8-130L-2-220L4-336M7-140L34-170" color={COLORS.bark} width={11} />
      <StrokedPath d="M-6-322L12-316M-6-310L12-304" color={PALETTE.rope} width={5} />
    </Transform>
  );
}

function Seesaw() {
  return (
    <g>
      <CastShadow x={-20} radius={400} />
      <ShadedOval y={-56} rx={62} fill={PALETTE.bark}>
        <circle r={48} fill={PALETTE.plank} />
        <StrokedPath
          d="M0 0C14-4 14 18-2 18C-26 16-22-20 2-20C38-18 36 34 0 34"
          color={COLORS.brown}
        />
      </ShadedOval>
      <Transform y={-136} rotation={-16}>
        <StrokedPath d="M-150 0V-74M230 0V-70M212-72H248" color={COLORS.bark} width={16} />
        <ShadedBox width={860} height={40} radius={18} fill="#B9784C">
          <StrokedPath d="M-120-4H20M80 2H190M280-4H380" color={PALETTE.bark} />
        </ShadedBox>
        <Glow x={350} y={-70} radius={150} color="#FFE6B8" />
        <Leaf x={296} y={-32} scale={1.9} rotation={72} color={PALETTE.red} />
      </Transform>
    </g>
  );
}

/** Mabel on the seesaw. Origin on the ground under the pivot; spans x = -580 to 420. */
export function LonelyClub(transform) {
  return (
    <Transform {...transform}>
      <LeafFlag x={130} y={-24} scale={1.34} rotation={3} isMirrored />
      <Seesaw />
      <Mabel
        x={-300}
        y={-52}
        scale={1.25}
        rotation={-6}
        pose={SLUMPED_POSE}
        expression="sad"
        gaze={[1, -0.2]}
        trunk={[
          [34, 74],
          [48, 120],
          [46, 160],
        ]}
        hasShadow={false}
      />
    </Transform>
  );
}
