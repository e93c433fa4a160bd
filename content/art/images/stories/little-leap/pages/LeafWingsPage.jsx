import { Dragonfly } from '../../../../props/Dragonfly.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { LeafWing, Pip, SailingLadybug } from '../cast.jsx';
import { JumpingStone } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { Pond, Reeds } from '../Pond.jsx';
import { LeapTrail } from '../splashes.jsx';

const WINGS_POSE = {
  lean: -3,
  shadowRadius: 70,
  headTilt: -4,
  headTurn: 0.3,
  leftHand: { x: -138, y: -150, bend: 10 },
  rightHand: { x: 136, y: -150, bend: 10 },
  leftFoot: { x: -34 },
  rightFoot: { x: 84, y: -34, bend: 16, rotation: -30 },
};

export function LeafWingsPage() {
  return (
    <>
      <Pond horizonY={700} panX={60}>
        <Sunburst x={550} y={430} opacity={0.24} />
        <Glow x={550} y={420} radius={460} color="#FFF6B0" opacity={1} />
        <Cloud x={140} y={190} scale={0.9} />
        <Cloud x={1090} y={480} variant={2} />
      </Pond>
      <JumpingStone x={550} y={738} scale={1.25} />
      <LeafWing x={360} y={526} rotation={-58} scale={1.4} />
      <LeafWing x={736} y={522} rotation={76} scale={1.4} />
      <Pip
        x={550}
        y={750}
        scale={1.55}
        pose={WINGS_POSE}
        expression="wink"
        gaze={[0.8, -0.4]}
        hasShadow
      />
      <StrokedPath
        d="M110 316Q180 302 244 336M140 286Q190 278 234 298M1050 520Q1010 590 930 604M1070 560Q1040 610 990 626"
        color={PALETTE.foam}
        width={9}
      />
      <LeapTrail d="M1210 130C1120 60 1060 150 1120 180C1180 200 1150 300 1030 320" width={6} />
      <Dragonfly x={975} y={362} rotation={-22} expression="surprised" />
      <SailingLadybug x={960} y={760} isMirrored />
      <Reeds y={960} scale={0.8} />
      <Reeds x={1210} y={910} scale={0.95} isMirrored />
    </>
  );
}
