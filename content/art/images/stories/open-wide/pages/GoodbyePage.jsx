import { Toothbrush } from '../../../../props/Toothbrush.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Clam, Sunny, Timber } from '../cast.jsx';
import { Towel } from '../equipment.jsx';
import { Lodge } from '../Lodge.jsx';
import { PALETTE } from '../palette.js';
import { CornerReeds, Riverbank } from '../Riverbank.jsx';

const SKIPPING_POSE = {
  base: 'run',
  lean: 4,
  headTilt: -10,
  headTurn: -0.3,
  leftHand: { x: -156, y: -170, bend: 14, gesture: 'open' },
  rightHand: { x: 178, y: -186, bend: 20, layer: 'front' },
};

export function GoodbyePage() {
  return (
    <>
      <Riverbank sky="afternoon" riverY={500} ridge={[600, 610, 680, 720, 740]} sunX={1040} />
      <ShadedPath d="M170 740Q240 850 600 880L1200 900V800Q640 760 420 730Z" fill="#F9E2A8" />
      <Lodge x={270} y={730} scale={1.12} signRotation={-16}>
        <Towel x={190} y={-410} rotation={34} scale={0.6} />
        <Timber
          scale={0.8}
          pose="wave"
          expression={{ base: 'surprised', mouth: 'smile' }}
          headTurn={0.3}
          gaze={[0.6, 0]}
        />
      </Lodge>
      <Sunny
        x={820}
        y={830}
        scale={1.35}
        pose={SKIPPING_POSE}
        expression="joy"
        heldRight={
          <Transform rotation={12}>
            <Toothbrush y={40} scale={1.25} color={PALETTE.chair} />
          </Transform>
        }
      />
      <Twinkles points="1050,270 1150,400 1140,250" color="#FFFFFF" scale={1.3} />
      <Clam x={480} y={780} scale={0.9} expression="surprised" />
      <CornerReeds />
    </>
  );
}
