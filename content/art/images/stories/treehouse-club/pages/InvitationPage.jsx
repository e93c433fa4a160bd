import { Canopy } from '../../../../scenery/Canopy.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Hazel, LittleAcorn, Mabel, Maple, Milo } from '../cast.jsx';
import { PALETTE, WOODS_COLORS } from '../palette.js';
import { ClubFlag } from '../props.jsx';
import { Bracken, Woods } from '../Woods.jsx';

const BENDING_POSE = {
  lean: 11,
  headTilt: -2,
  headTurn: 0.6,
  bodyTurn: 0.5,
  offset: [0, 8],
  leftHand: { x: -96, y: -78, bend: -14 },
  rightHand: { x: 152, y: -104, bend: 12, layer: 'back' },
  leftFoot: { x: -46, bend: 8 },
  rightFoot: { x: 44, bend: 8 },
};
const OFFERING_POSE = {
  base: 'reach',
  lean: 4,
  headTilt: -18,
  leftHand: { x: 128, y: -120, bend: -12, layer: 'front' },
  rightHand: { x: 134, y: -164, bend: 8, gesture: undefined },
};
const PLEADING_POSE = {
  base: 'hold',
  headTilt: -14,
  headTurn: 0.6,
  leftHand: { x: 4, y: -128 },
  rightHand: { x: 34, y: -132 },
};

export function InvitationPage() {
  return (
    <>
      <Woods colors={WOODS_COLORS.golden} horizonY={630}>
        <Sun x={170} y={250} scale={0.9} hasRays={false} color="#FFF6C4" glowRadius={520} />
        <Cloud x={480} y={130} scale={0.7} />
      </Woods>
      <LightRays x={170} y={250} rotation={-58} opacity={0.35} length={1000} />
      <Canopy x={-40} y={-70} color={PALETTE.orange} />
      <Canopy x={1260} y={-90} color={PALETTE.red} seed={3} isMirrored />
      <Mabel
        x={950}
        y={815}
        scale={1.5}
        pose={BENDING_POSE}
        expression="happy"
        gaze={[1, 0.8]}
        trunk={[
          [56, 58],
          [116, 54],
          [150, -2],
        ]}
        isMirrored
      />

      <Maple
        x={480}
        y={800}
        scale={0.88}
        pose={OFFERING_POSE}
        gaze={[1, -1]}
        heldRight={<ClubFlag y={-104} scale={1.5} isMirrored />}
      />
      <Hazel x={150} y={745} scale={0.62} pose={PLEADING_POSE} expression="calm" gaze={[1, -1]} />
      <Milo x={305} y={800} scale={0.54} pose={PLEADING_POSE} gaze={[1, -1]} />
      <Twinkles points="340,300 650,200 380,220" color="#FFFFFF" />
      <CastShadow x={700} y={820} radius={28} />
      <LittleAcorn x={700} y={820} />
      <Bracken />
    </>
  );
}
