import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { Breeze, Fields, Lawn, Petals, TulipBorder } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { Spool } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const FLYING_POSE = {
  base: 'walk',
  lean: -3,
  headTilt: -10,
  tailRotation: -26,
  leftHand: { x: -104, y: -104, bend: 6 },
  rightHand: { x: 146, y: -186, bend: 12, layer: 'front' },
};
const SPOOLING_POSE = {
  base: 'run',
  rightFoot: { x: 56 },
  lean: 2,
  headTilt: -10,
  leftHand: { x: -150, y: -170, bend: 14, gesture: 'open' },
  rightHand: { x: 128, y: -150, bend: 10, layer: 'middle' },
};

export function FlyingPage() {
  return (
    <>
      <Fields lighting="golden" horizonY={640} vanishingX={860}>
        <Windmill x={1090} y={648} scale={0.15} />
      </Fields>
      <Sunburst x={1000} y={90} opacity={0.12} />
      <Sun x={1000} y={90} glowRadius={420} />
      <Lawn ridge={[720, 705, 710, 725, 780]} />
      <Breeze x={400} y={220} rotation={-14} />
      <DistantBirds area={[100, 160, 220, 80]} />
      <StrokedPath d="M390 640Q560 740 752 604Q850 500 900 340" color={PALETTE.string} width={5} />
      <circle cx={915} cy={255} r={34} fill="#FFFFFF" />
      <Kite
        x={915}
        y={255}
        scale={0.9}
        rotation={-22}
        state="patched"
        tail={[
          [70, 260],
          [150, 230],
          [240, 280],
        ]}
      />
      <GradientPath
        d="M900 268L932 258L892 750L790 750Z"
        colors={['#FFFFFF', '#FFF08A']}
        opacity={0.6}
      />

      <Glow x={836} y={765} radius={130} radiusY={50} color="#FFFBC2" opacity={1} />
      <path d="M790 748H892L880 784H772Z" fill="#FFFBC2" />
      <FieldLadybug x={832} y={770} expression="joy" />
      <Juniper
        x={240}
        y={820}
        scale={1.15}
        pose={SPOOLING_POSE}
        expression="joy"
        heldRight={<Spool x={18} y={-4} rotation={14} />}
      />
      <Willow
        x={585}
        y={815}
        scale={1.15}
        pose={FLYING_POSE}
        expression={{ base: 'happy', mouth: 'laugh' }}
        gaze={[1, -1]}
      />
      <Petals area={[400, 120, 360, 190]} count={6} />
      <TulipBorder x={20} y={975} />
      <TulipBorder x={1190} y={940} count={4} isMirrored />
    </>
  );
}
