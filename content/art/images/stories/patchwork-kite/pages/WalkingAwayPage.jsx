import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { Fields, TulipBorder } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { Sandwich } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const TRUDGING_POSE = {
  base: 'walk',
  lean: 7,
  headTilt: 5,
  tailRotation: -58,
  leftHand: { x: -14, y: -216, bend: 30, layer: 'front' },
  rightHand: { x: 134, y: -118, layer: 'middle' },
};
const REACHING_POSE = {
  headTurn: 0.6,
  headTilt: 6,
  tailRotation: -30,
  rightHand: { x: 140, y: -140, bend: 10, gesture: 'open' },
};

export function WalkingAwayPage() {
  return (
    <>
      <Fields lighting="overcast" horizonY={390} vanishingX={300}>
        <path
          d="M210 390H340C420 520 800 600 1180 900H470C460 680 220 560 210 390Z"
          fill="#FFE9A8"
        />
        <Windmill x={170} y={430} scale={0.48} />
      </Fields>
      <Juniper x={330} y={520} scale={0.56} pose={REACHING_POSE} expression="sad" gaze={[1, 0.3]} />
      <Sandwich x={430} y={580} scale={0.6} />
      <Vignette x={740} color="#2F4A9E" opacity={0.3} />
      <Willow
        x={690}
        y={815}
        scale={1.42}
        pose={TRUDGING_POSE}
        expression={{ base: 'crying', mouth: 'frown' }}
        heldRight={
          <Kite
            x={82}
            y={22}
            scale={0.54}
            rotation={10}
            state="torn"
            tail={[
              [-60, 260],
              [-130, 260],
              [-200, 290],
            ]}
          />
        }
      />
      <Tint color="#4A5296" amount={0.3}>
        <TulipBorder x={10} y={915} count={7} lean={14} />
        <TulipBorder x={1190} y={950} count={2} isMirrored />
      </Tint>
      <FieldLadybug x={240} y={728} expression="sad" />
    </>
  );
}
