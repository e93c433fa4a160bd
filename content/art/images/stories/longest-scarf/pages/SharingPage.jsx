import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Symmetric } from '../../../../shared/Symmetric.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Cardinal, Dottie, Pebble, Willow } from '../cast.jsx';
import { WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { Snowscape } from '../Snowscape.jsx';

const SCENE_COLORS = WINTER_COLORS.thaw;
const OFFERING_POSE = {
  headTilt: 5,
  leftHand: { x: -166, y: -124, bend: 16 },
  rightHand: { x: 166, y: -124, bend: 16 },
};
const DELIGHTED_POSE = {
  base: 'hold',
  lean: 4,
  headTilt: -8,
  headTurn: 0.7,
  leftHand: { x: -6, y: -128 },
  rightHand: { x: 36, y: -132 },
};

export function SharingPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={640}>
        <Sunburst x={600} y={420} opacity={0.14} />
        <Cloud x={90} y={80} scale={1.5} color="#6A63BC" />
        <Cloud x={1120} y={70} scale={1.4} variant={1} color="#6A63BC" />
      </Snowscape>
      <Glow x={600} y={400} radius={560} color="#FFE9A8" opacity={0.95} />
      <Snowfall count={36} />
      <Willow x={175} y={750} scale={1.22} pose={DELIGHTED_POSE} gaze={[1, 0.4]} />
      <Dottie x={1025} y={750} scale={1.2} pose={DELIGHTED_POSE} expression="joy" isMirrored />
      <Transform x={600} y={890} scale={1.95}>
        <Symmetric>
          <Scarf
            points="50,-130,38 84,-72,38 122,-70,38 150,-124,36 188,-132,38 220,-112,40 244,-92,42"
            hasFringe
          />
        </Symmetric>
        <Pebble turnCount={1} pose={OFFERING_POSE} />
      </Transform>
      <GlossyHeart x={345} y={220} scale={0.36} rotation={-16} />
      <GlossyHeart x={860} y={200} scale={0.28} rotation={16} />
      <Cardinal x={180} y={306} />
    </>
  );
}
