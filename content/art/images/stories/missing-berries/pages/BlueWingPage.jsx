import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { BlueWing, MagnifyingGlass, Olive } from '../cast/Olive.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { Ziggy } from '../cast/Ziggy.jsx';
import { JamShelf } from '../kitchen/furniture.jsx';
import { KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { JuiceDrip } from '../stains.jsx';

const CONFESSING_POSE = {
  headTilt: 7,
  headTurn: -0.3,
  leftHand: { x: 0, y: -120, bend: 0, layer: 'back' },
  rightHand: { x: 30, y: -90, bend: -26 },
  rightFoot: { x: 30, y: -8, rotation: 24 },
};
const GAPING_POSE = {
  lean: -4,
  headTurn: 0.75,
  leftHand: { x: -66, y: -180, bend: 26, gesture: 'spread', layer: 'front' },
  rightHand: { x: 92, y: -186, bend: 26, gesture: 'spread', layer: 'front' },
};

export function BlueWingPage() {
  return (
    <>
      <Transform x={-30} y={-150} rotation={6} scale={1.18}>
        <Room floorY={620} />
        <JamShelf x={990} y={210} />
      </Transform>
      <Sunburst x={520} y={480} opacity={0.3} />
      <Vignette color={PALETTE.dusk} opacity={0.5} />
      <Glow x={500} y={480} radius={340} color="#FFFFFF" opacity={1} />
      <JuiceDrip x={545} y={775} scale={1.7} height={64} />
      <JuiceDrip x={440} y={735} scale={1.2} height={90} />
      <BlueWing x={702} y={552} scale={1.3} rotation={8} />
      <Olive
        x={760}
        y={765}
        scale={1.45}
        pose={CONFESSING_POSE}
        expression="guilty"
        gaze={[-1, 0.3]}
      />
      <Poppy
        x={200}
        y={850}
        scale={1.25}
        pose={GAPING_POSE}
        expression="surprised"
        gaze={[1, -0.3]}
      />
      <Ziggy
        x={1040}
        y={885}
        scale={1}
        pose={GAPING_POSE}
        expression="surprised"
        gaze={[1, -0.5]}
        isMirrored
      />
      <EmphasisLines x={460} y={390} color={PALETTE.red} scale={1.2} />
      <KitchenBee x={400} y={240} expression="surprised" />
      <MagnifyingGlass x={740} y={850} rotation={-92} scale={0.7} />
    </>
  );
}
