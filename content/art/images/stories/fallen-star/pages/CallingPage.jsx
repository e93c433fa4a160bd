import { Beak } from '../../../../characters/face/Beak.jsx';
import { MOUTH_SHAPES } from '../../../../characters/face/mouthShapes.js';
import { Clip } from '../../../../characters/parts/Clip.jsx';
import { SPECIES } from '../../../../characters/species/index.js';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Caterpillar, Fern, Hazel } from '../cast.jsx';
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

function HidingFriends(transform) {
  return (
    <Transform {...transform}>
      <Clip d="M-300-400H300V-60H-300Z">
        <Fern x={10} y={96} scale={0.8} expression="blink" />
      </Clip>
      <TinyBush />
      <Transform x={-66} y={-46} rotation={10}>
        <Beak shape={MOUTH_SHAPES.smile} beak={SPECIES.duck.beak} />
        <PolkaDots points="-20,-42 20,-42" radius={14} />
        <PolkaDots points="-25,-42 15,-42" radius={8} color={COLORS.ink} />
      </Transform>
      <PolkaDots points="10,-104 56,-104" radius={15} />
      <PolkaDots points="4,-104 50,-104" radius={9} color={COLORS.ink} />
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
      <HidingFriends x={1005} y={745} scale={0.92} />
      <Star x={215} y={590} scale={2.4} rotation={-24} expression="sad" isFaded />
      <Hazel
        x={625}
        y={880}
        scale={1.75}
        pose={CALLING_POSE}
        expression={{ base: 'sad', mouth: 'yawn' }}
        gaze={[1, -0.6]}
        hat={<CabbageLeaf x={-10} y={-30} rotation={-70} />}
      />
      <MotionLines d="M866 330Q900 360 900 410M904 280Q958 330 956 400M944 230Q1016 300 1012 390" />
      <Cabbage x={330} y={870} scale={1.2} isSquashed />
      <Cabbage x={900} y={860} scale={1.2} rotation={-6} isSquashed />
      <Caterpillar x={895} y={800} expression="sad" isMirrored />
      <ForegroundCabbages />
    </>
  );
}
