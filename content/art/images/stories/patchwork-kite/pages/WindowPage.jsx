import { SPECIES } from '../../../../characters/species/index.js';
import { Droplet } from '../../../../props/Droplet.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { BlurredFields, TulipBorder } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { Windmill } from '../Windmill.jsx';

const PRESENTING_POSE = {
  headTilt: -6,
  headTurn: 0.1,
  leftHand: { x: -118, y: -150, bend: 22 },
  rightHand: { x: 134, y: -170, bend: 22 },
};
const SHOCKED_POSE = {
  lean: -6,
  headTurn: 0.6,
  leftHand: { x: -88, y: -190, bend: 26, gesture: 'spread', layer: 'front' },
  rightHand: { x: 86, y: -200, bend: 26, gesture: 'spread', layer: 'front' },
  tailRotation: -24,
};

export function WindowPage() {
  return (
    <>
      <BlurredFields lighting="morning" horizonY={590} vanishingX={700}>
        <Windmill x={1080} y={600} scale={0.66} />
      </BlurredFields>

      <Transform x={410} y={840} scale={1.62}>
        <Juniper
          pose={PRESENTING_POSE}
          expression={{ base: 'guilty', mouth: 'grin', effect: 'sweat', earDroop: 0.9 }}
          gaze={[1, 0]}
          hasShadow={false}
        />
        <Kite
          x={-6}
          y={-232}
          scale={1.12}
          rotation={-6}
          state="torn"
          tail={[
            [50, 240],
            [100, 220],
            [160, 240],
          ]}
        />
        <ShadedOval x={-112} y={-158} rx={22} fill={SPECIES.fox.colors.paw} />
        <ShadedOval x={122} y={-180} rx={22} fill={SPECIES.fox.colors.paw} />
      </Transform>
      <Droplet x={170} y={330} rotation={-40} color="#FFFFFF" />
      <Droplet x={130} y={380} rotation={-70} scale={0.8} color="#FFFFFF" />
      <Willow
        x={925}
        y={900}
        scale={1.55}
        pose={SHOCKED_POSE}
        expression={{ base: 'surprised', brows: 'worried', mouth: 'yawn' }}
        gaze={[1, -0.2]}
        isMirrored
      />
      <EmphasisLines x={790} y={270} rotation={-24} color={PALETTE.red} scale={1.2} />
      <FieldLadybug x={380} y={160} rotation={10} expression="surprised" />
      <TulipBorder x={10} y={965} count={10} />
    </>
  );
}
