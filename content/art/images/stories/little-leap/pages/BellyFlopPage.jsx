import { LilyPad } from '../../../../scenery/LilyPad.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { DistantLilyPad, JumpingStone } from '../landmarks.jsx';
import { Pond, Reeds } from '../Pond.jsx';
import { Foam, LeapTrail, SplashCrown } from '../splashes.jsx';

const FLOPPING_POSE = {
  headTilt: -62,
  bodyTurn: 0.8,
  leftHand: { x: -160, y: -44, bend: 10, layer: 'back' },
  rightHand: { x: 40, y: -346, bend: 14, layer: 'back' },
  leftFoot: { x: -100, y: 50, bend: 26, rotation: 120 },
  rightFoot: { x: -20, y: 84, bend: 22, rotation: 80 },
};

export function BellyFlopPage() {
  return (
    <>
      <Transform x={-20} y={-110} rotation={5} scale={1.14}>
        <Pond horizonY={230} panX={-140} />
      </Transform>
      <DistantLilyPad x={1030} y={290} scale={0.3} />
      <JumpingStone x={95} y={660} scale={0.85} />
      <SplashCrown x={590} y={690} scale={1.35} />
      <LeapTrail d="M100 630C80 440 190 380 262 460" />
      <Pip
        x={385}
        y={600}
        scale={1.3}
        rotation={86}
        pose={FLOPPING_POSE}
        expression="surprised"
        gaze={[0, -0.3]}
      />
      <Foam x={600} y={712} scale={1.3} />
      <SailingLadybug x={1020} y={730} rotation={20} expression="surprised" isMirrored />
      <LilyPad x={960} y={840} scale={1.4} rotation={8} />
      <Reeds y={930} scale={0.8} />
      <Reeds x={1220} y={960} scale={0.8} isMirrored />
    </>
  );
}
