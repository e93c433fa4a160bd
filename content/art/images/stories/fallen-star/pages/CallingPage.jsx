import { Clip } from '../../../../characters/parts/Clip.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Caterpillar, Dottie, Fern, Hazel } from '../cast.jsx';
import {
  Cabbage,
  CabbageLeaf,
  CabbageRow,
  ForegroundCabbages,
  Garden,
  TinyBush,
} from '../Garden.jsx';
import { Star } from '../Star.jsx';

const CALLING_POSE = {
  base: 'sit',
  lean: 3,
  headTilt: -12,
  headTurn: 0.7,
  leftHand: { x: -150, y: -116, bend: 8, gesture: 'spread' },
  rightHand: { x: 84, y: -176, bend: 26, gesture: 'open', layer: 'front' },
};

const PEEKING_PROPS = { pose: 'hands-behind', expression: 'calm', gaze: [-1, 0], headTurn: -0.3 };

function HidingFriends(transform) {
  return (
    <Transform {...transform}>
      <Clip d="M-300-400H300V-60H-300Z">
        <Fern x={48} y={-12} scale={0.62} rotation={6} {...PEEKING_PROPS} />
        <Dottie x={-44} y={-22} scale={0.58} rotation={-16} {...PEEKING_PROPS} />
      </Clip>
      <TinyBush />
    </Transform>
  );
}

export function CallingPage() {
  return (
    <>
      <Tint color="#141048" amount={0.28}>
        <Garden sky="midnight" groundY={500} mountainX={240} />
        <CabbageRow y={700} scale={0.85} isSquashed />
      </Tint>
      <Vignette color="#0E0A38" opacity={0.6} />
      <HidingFriends x={1005} y={760} scale={0.98} />
      <Star x={200} y={600} scale={2.1} rotation={-24} expression="sad" isFaded />
      <Hazel
        x={590}
        y={860}
        scale={1.62}
        pose={CALLING_POSE}
        expression={{ base: 'sad', mouth: 'yawn' }}
        gaze={[1, -0.6]}
        hat={<CabbageLeaf x={-10} y={-30} rotation={-70} />}
      />
      <MotionLines d="M812 380Q846 410 846 460M850 330Q904 380 902 450M890 280Q962 350 958 440" />
      <Cabbage x={330} y={870} scale={1.2} isSquashed />
      <Cabbage x={900} y={860} scale={1.2} rotation={-6} isSquashed />
      <Caterpillar x={895} y={800} expression="sad" isMirrored />
      <ForegroundCabbages />
    </>
  );
}
