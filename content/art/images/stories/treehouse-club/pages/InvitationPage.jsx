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
  lean: 17,
  headTilt: -2,
  headTurn: 0.6,
  bodyTurn: 0.5,
  offset: [0, 8],
  leftHand: { x: 14, y: -106, bend: -26, layer: 'front' },
  rightHand: { x: 84, y: -62, bend: -10 },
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
        x={1030}
        y={830}
        scale={1.85}
        pose={BENDING_POSE}
        expression="happy"
        gaze={[1, 0.8]}
        trunk={[
          [50, 70],
          [96, 96],
          [146, 82],
        ]}
        isMirrored
      />

      <Maple
        x={490}
        y={780}
        scale={0.8}
        pose={OFFERING_POSE}
        gaze={[1, -1]}
        heldRight={<ClubFlag y={-56} rotation={-1} scale={1.5} isMirrored />}
      />
      <Hazel x={150} y={745} scale={0.62} pose={PLEADING_POSE} expression="calm" gaze={[1, -1]} />
      <Milo x={305} y={800} scale={0.54} pose={PLEADING_POSE} gaze={[1, -1]} />
      <Twinkles points="470,240 560,210 390,220" color="#FFFFFF" />
      <CastShadow x={710} y={780} radius={28} />
      <LittleAcorn x={710} y={780} />
      <Bracken />
    </>
  );
}
