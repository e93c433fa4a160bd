import { createEllipsePath } from '../../../../characters/geometry.js';
import { Clip } from '../../../../characters/parts/Clip.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { SpeechBubble } from '../../../../shared/SpeechBubble.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Clam, RoaringSunny, Sunny, Timber } from '../cast.jsx';
import { Clinic, PottedPlant } from '../Clinic.jsx';
import { DentalChair, TowelCabinet } from '../equipment.jsx';

const WHISPERING_POSE = {
  base: 'sit',
  lean: 13,
  headTilt: 0,
  headTurn: 0.8,
  leftHand: { x: 10, y: -160, bend: -24, gesture: 'open', layer: 'front' },
  rightHand: { x: 110, y: -84, bend: 6 },
};
const LISTENING_POSE = {
  lean: 5,
  headTilt: 8,
  headTurn: 0.5,
  leftHand: { x: -6, y: -104, bend: -26, layer: 'front' },
  rightHand: { x: 146, y: -156, bend: 16 },
};

export function WhisperPage() {
  return (
    <Transform x={1200} isMirrored>
      <Clinic floorY={740} />
      <TowelCabinet x={1110} y={770} />
      <Vignette color="#7A4FE0" opacity={0.42} radius={720} />
      <Glow x={640} y={470} radius={480} color="#FFF0B8" opacity={0.9} />
      <Clam x={1100} y={420} scale={0.85} expression="surprised" />
      <DentalChair x={350} y={720} scale={1.42}>
        <Sunny
          pose={WHISPERING_POSE}
          expression={{ base: 'worried', mouth: 'round' }}
          gaze={[1, 0.2]}
        />
      </DentalChair>
      <Timber
        x={850}
        y={835}
        scale={1.36}
        pose={LISTENING_POSE}
        expression={{ base: 'calm', brows: 'raised' }}
        gaze={[1, -0.2]}
        isMirrored
      />
      <SpeechBubble x={760} y={180} scale={1.02} tail={[-150, 150]}>
        <Clip d={createEllipsePath(0, 0, 136, 96)}>
          <RoaringSunny x={-40} y={132} scale={0.5} headTurn={0.6} eyes="wide" brows="worried" />
        </Clip>
        <MotionLines
          d="M60-20Q70 4 60 28M82-36Q98 4 82 44M104-46Q124 4 104 52"
          color={COLORS.red}
        />
      </SpeechBubble>
      <PottedPlant x={1160} y={950} />
    </Transform>
  );
}
