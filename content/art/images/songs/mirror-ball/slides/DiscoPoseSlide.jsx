import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { DiscoJuniper } from '../cast.jsx';
import { DiscoBathroom } from '../DiscoBathroom.jsx';
import { Bathtub, MirrorBall, Vanity } from '../fixtures.jsx';

export function DiscoPoseSlide() {
  return (
    <>
      <DiscoBathroom />
      <MirrorBall x={235} y={260} scale={1.25} />
      <Vanity x={1050} y={680} scale={0.85} />
      <Bathtub x={165} y={700} scale={0.62} isMirrored />
      <Glow x={620} y={460} radius={400} color="#FFB8F0" opacity={0.8} />
      <DiscoJuniper
        x={640}
        y={800}
        scale={1.5}
        expression={{ base: 'grin', eyes: ['open', 'squeezed'] }}
        pose={{
          base: 'hands-on-hips',
          lean: -9,
          offset: [8, 0],
          headTilt: -2,
          rightHand: { x: 142, y: -258, bend: 14 },
          leftFoot: { x: -40 },
          rightFoot: { x: 110, y: -8, rotation: 24 },
        }}
        heldRight={<GrippedToothbrush rotation={18} scale={1.1} color={COLORS.gold} />}
      />
    </>
  );
}
