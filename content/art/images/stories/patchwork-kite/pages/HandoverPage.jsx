import { Cloud } from '../../../../scenery/Cloud.jsx';
import { SpeechBubble } from '../../../../shared/SpeechBubble.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { CornerTulips, Fields, Lawn } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { SpreadBlanket } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const WARNING_POSE = {
  lean: 3,
  headTilt: -7,
  headTurn: 0.6,
  bodyTurn: 0.3,
  tailRotation: -24,
  leftHand: { x: -154, y: -214, bend: 30, gesture: 'open', layer: 'front' },
  rightHand: { x: 136, y: -140, bend: 10 },
};
const RECEIVING_POSE = {
  lean: 6,
  headTilt: -2,
  headTurn: 0.6,
  bodyTurn: 0.7,
  leftHand: { x: -100, y: -110, bend: -14 },
  rightHand: { x: 140, y: -150, bend: 10 },
  leftFoot: { x: -62, y: -16, rotation: 45 },
};
const TAIL = [
  [50, 262],
  [110, 240],
  [170, 262],
];

export function HandoverPage() {
  return (
    <>
      <Fields lighting="morning" horizonY={440} vanishingX={760}>
        <Windmill x={1110} y={455} scale={0.36} />
      </Fields>
      <Lawn ridge={[690, 660, 650, 660, 690]} />
      <SpreadBlanket x={900} y={770} scale={1.05} />
      <Kite x={590} y={596} scale={0.8} rotation={-3} state="new" tail={TAIL} isMirrored />
      <Twinkles points="510,480 668,490 520,710" color="#FFFFFF" scale={1.2} />
      <Willow
        x={300}
        y={775}
        scale={1.28}
        pose={WARNING_POSE}
        expression={{ base: 'happy', brows: ['flat', 'raised'] }}
        gaze={[1, 0]}
      />
      <Juniper
        x={895}
        y={770}
        scale={1.28}
        pose={RECEIVING_POSE}
        expression={{ base: 'happy', brows: 'raised' }}
        gaze={[1, 0.8]}
        isMirrored
      />
      <SpeechBubble x={560} y={255} scale={0.95} tail={[-110, 140]}>
        <Cloud x={-20} y={26} scale={0.6} color="#A5E2FA" />
        <Kite y={-8} scale={0.3} rotation={30} state="new" tail={TAIL} />
        <StrokedPath
          d="M-56-56A79 79 0 0 0 56 56A79 79 0 0 0-56-56L56 56"
          color={PALETTE.red}
          width={13}
        />
      </SpeechBubble>
      <CornerTulips />
      <FieldLadybug x={470} y={745} />
    </>
  );
}
